import vectors from '../../server/tests/vectors/document-edits.json';
import { applyDocumentEdit } from '../../src/rules/documentEdit';

const { baseDocument, cases, now } = vectors;

test.each(cases)('$name', ({ document, edit, expected }) => {
  const original = { ...baseDocument, ...document };

  expect(applyDocumentEdit(original, edit, now)).toMatchObject(expected);
});

test.each(cases)('a replay changes nothing: $name', ({ document, edit }) => {
  const edited = applyDocumentEdit({ ...baseDocument, ...document }, edit, now);

  expect(applyDocumentEdit(edited, edit, '2099-01-01T00:00:00Z')).toEqual(
    edited,
  );
});
