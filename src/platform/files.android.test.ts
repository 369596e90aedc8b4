import { File, Paths } from 'expo-file-system';

import { createFiles } from './files';

test('does not move or delete the original that the Android picker returns', async () => {
  const original = new File(Paths.document, 'backup.json');
  original.write('{}');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: original, canceled: false });
  const files = createFiles();
  await files.pickFile();
  files.deleteTemporaryFiles();
  expect(new File(Paths.document, 'backup.json').exists).toBe(true);
});
