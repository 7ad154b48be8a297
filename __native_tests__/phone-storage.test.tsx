import AsyncStorage from '@react-native-async-storage/async-storage';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { phoneFiles } from '@/services/platform/phone-files';
import { phoneKeyValue } from '@/services/platform/phone-key-value';

afterEach(() => jest.restoreAllMocks());

describe('the key-value store', () => {
  it.each(['', ' spaces at both ends ', '| a | table |'])(
    'returns the value %j unchanged',
    async (value) => {
      await phoneKeyValue.set('key', value);
      expect(await phoneKeyValue.getMany(['key', 'missing'])).toEqual([value, null]);
    },
  );

  it("pads a short value past AsyncStorage's inline threshold on iOS only", async () => {
    await phoneKeyValue.set('key', '1');
    expect(await AsyncStorage.getItem('key')).toHaveLength(Platform.OS === 'ios' ? 1025 : 2);
  });
});

describe('the file store', () => {
  const bytes = Uint8Array.of(0, 1, 255);

  it('stores a file under its id and leaves no temporary file', async () => {
    await phoneFiles.write('photo', bytes);
    expect(await phoneFiles.read('photo')).toEqual(bytes);
    expect(await phoneFiles.list()).not.toContain('photo.tmp');
  });

  it('leaves no partial file under the id when a write fails', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await expect(phoneFiles.write('partial', bytes)).rejects.toThrow('ENOSPC');
    expect(await phoneFiles.uriOf('partial')).toBeNull();
  });
});
