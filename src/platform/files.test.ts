import { File, Paths } from 'expo-file-system';

import { createFiles } from './files';

const files = createFiles();

function stubPicker(text) {
  const pickedCopy = new File(Paths.document, 'backup.json');
  pickedCopy.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: pickedCopy, canceled: false });
  return pickedCopy;
}

test('overwrites a temporary file of the same name', async () => {
  await files.writeTemporaryFile('export.json', '{"name":"Push-ups"}');
  const uri = await files.writeTemporaryFile('export.json', '{"name":"🔥"}');
  expect(await new File(uri).text()).toBe('{"name":"🔥"}');
});

test('deletes the temporary files', async () => {
  const uri = await files.writeTemporaryFile('export.json', '{}');
  files.deleteTemporaryFiles();
  expect(new File(uri).exists).toBe(false);
});

test('returns the size and the text of the picked file', async () => {
  stubPicker('{"a":1}');
  const pickedFile = await files.pickFile();
  expect(pickedFile.sizeBytes).toBe(7);
  expect(await pickedFile.readText()).toBe('{"a":1}');
});

test('deletes the copy that the iOS picker made', async () => {
  const pickedCopy = stubPicker('{}');
  await files.pickFile();
  files.deleteTemporaryFiles();
  expect(pickedCopy.exists).toBe(false);
});

test('returns null when the user cancels the picker', async () => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true });
  expect(await files.pickFile()).toBeNull();
});
