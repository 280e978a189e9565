import type { ParseKeys } from 'i18next';
import { LANGUAGE_CODES } from '@/domain/settings/settings';
import { i18n } from '@/i18n/i18n';
import { RESOURCES } from '@/i18n/resources';

type MessageTree = { [segment: string]: string | MessageTree };

/** `key` excludes the plural suffix, so all plural forms of a message share it. */
type Message = { key: string; pluralCategory: string | undefined; text: string };

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const USER_TEXT_PLACEHOLDER = /{{(name|title)}}/;
const USER_TEXT = '<b>Rock & Roll</b> {{count}} $t(store.title) $& {{name}} {{title}}';

function flattenMessages(tree: MessageTree, prefix = ''): Message[] {
  return Object.entries(tree).flatMap(([segment, value]) => {
    const path = prefix + segment;
    if (typeof value !== 'string') return flattenMessages(value, `${path}.`);
    return {
      key: path.replace(PLURAL_SUFFIX, ''),
      pluralCategory: PLURAL_SUFFIX.exec(path)?.[1],
      text: value,
    };
  });
}

function getKeys(messages: Message[]): string[] {
  return [...new Set(messages.map(({ key }) => key))].sort();
}

function getPluralMessages(messages: Message[]): Message[] {
  return messages.filter(({ pluralCategory }) => pluralCategory !== undefined);
}

/** Returns each distinct "key: placeholders" string, so equal plural forms appear once. */
function getPlaceholderSignatures(messages: Message[]): string[] {
  const signatures = messages.map(({ key, text }) => {
    const placeholders = text.match(PLACEHOLDER) ?? [];
    return `${key}: ${placeholders.sort().join(' ')}`;
  });
  return [...new Set(signatures)].sort();
}

const englishMessages = flattenMessages(RESOURCES.en.translation);

describe.each(LANGUAGE_CODES)('locale %s', (languageCode) => {
  const messages = flattenMessages(RESOURCES[languageCode].translation);

  it('has exactly the English keys', () => {
    expect(getKeys(messages)).toEqual(getKeys(englishMessages));
  });

  it('has the English placeholders in every message', () => {
    expect(getPlaceholderSignatures(messages)).toEqual(getPlaceholderSignatures(englishMessages));
  });

  it('has no empty message', () => {
    expect(messages.filter(({ text }) => text.trim() === '')).toEqual([]);
  });

  it('has exactly its CLDR plural categories for every plural key', () => {
    const { pluralCategories } = new Intl.PluralRules(languageCode).resolvedOptions();
    const expectedForms = getKeys(getPluralMessages(englishMessages)).flatMap((key) =>
      pluralCategories.map((pluralCategory) => `${key}_${pluralCategory}`),
    );

    const forms = getPluralMessages(messages).map(
      ({ key, pluralCategory }) => `${key}_${pluralCategory}`,
    );

    expect(forms.sort()).toEqual(expectedForms.sort());
  });

  it('interpolates a name or title without escaping or evaluating it', () => {
    const userTextMessages = messages.filter(({ text }) => USER_TEXT_PLACEHOLDER.test(text));
    const options = { lng: languageCode, name: USER_TEXT, title: USER_TEXT };

    expect.hasAssertions();
    for (const { key, text } of userTextMessages) {
      // A replacer function keeps String.replace from expanding the "$&" in USER_TEXT.
      const expectedText = text.replace(USER_TEXT_PLACEHOLDER, () => USER_TEXT);
      expect(i18n.t(key as ParseKeys, options)).toBe(expectedText);
    }
  });
});
