export const ADD_ON_ICONS = { timer: 'timer', countdown: 'megaphone' } as const;
