export type ImportItem = {
  id: string;
  name: string;
  status: 'queued' | 'analysing' | 'done' | 'failed';
};

export type ImportState = { items: readonly ImportItem[] };

export const INITIAL_IMPORT_STATE: ImportState = { items: [] };
