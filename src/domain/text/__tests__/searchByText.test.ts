import { searchByText } from '@/domain/text/searchByText';

describe('searchByText', () => {
  it.each([
    ['echauffement', 'Échauffement', null],
    ['BEYONCÉ', 'Halo', 'Beyonce'],
    ['lodz', 'Łódź', null],
    ['προθερμανση', 'Προθέρμανση', null],
    ['μουσ', 'Μουσική', null],
    ['don’t', "Don't Stop", null],
    [' road  vela ', 'Open Road', 'Vela'],
    ['(100%', 'Mix (100%)', null],
  ])('finds %j in %j by %j', (searchText, title, artist) => {
    expect(searchByText([{ title, artist }], searchText)).toHaveLength(1);
  });

  it('requires every word', () => {
    expect(searchByText([{ title: 'Open Road', artist: null }], 'open sea')).toEqual([]);
  });
});
