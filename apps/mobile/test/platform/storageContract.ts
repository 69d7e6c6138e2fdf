const UNUSUAL_NAME = 'Café [50%] #2.pdf';

/** Declares the tests of FileSystem, Archiver and Database for one implementation. */
export function describeStorageContract(createDriver) {
  let fileSystem, archiver, openDatabase;
  beforeEach(async () => {
    ({ fileSystem, archiver, openDatabase } = createDriver().platform);
    await fileSystem.writeFile('a/digits', '0123456789', 'utf8');
    await fileSystem.writeFile(`a/${UNUSUAL_NAME}`, btoa('%PDF'), 'base64');
  });

  describe('FileSystem', () => {
    test('listDirectory returns the names as they were written', async () => {
      expect((await fileSystem.listDirectory('a')).sort()).toEqual([UNUSUAL_NAME, 'digits']);
    });

    test.each([
      ['a/digits', 10],
      [`a/${UNUSUAL_NAME}`, 4],
      ['a/missing', null],
      ['a', null],
    ])('getFileSize of %s is %s', async (path, expectedSize) => {
      expect(await fileSystem.getFileSize(path)).toBe(expectedSize);
    });

    test.each([
      [2, '01'],
      [99, '0123456789'],
    ])('readHeader with length %i returns %s', async (length, expectedText) => {
      const header = await fileSystem.readHeader('a/digits', length);

      expect(String.fromCharCode(...header)).toBe(expectedText);
    });

    test('appendRanges appends the ranges in order', async () => {
      await fileSystem.appendRanges(`a/${UNUSUAL_NAME}`, [
        { path: 'a/digits', offset: 7, length: 3 },
        { path: 'a/digits', offset: 1, length: 2 },
      ]);

      expect(await fileSystem.readText(`a/${UNUSUAL_NAME}`)).toBe('%PDF78912');
    });

    test('appendRanges rejects a range that ends after its file', async () => {
      const ranges = [{ path: 'a/digits', offset: 7, length: 4 }];

      await expect(fileSystem.appendRanges('b/c', ranges)).rejects.toThrow('ends before offset');
    });

    test.each([
      ['copyFile', 10],
      ['moveFile', null],
    ])('%s creates parent directories', async (methodName, expectedSourceSize) => {
      await fileSystem[methodName]('a/digits', 'b/c/d');

      expect(await fileSystem.readText('b/c/d')).toBe('0123456789');
      expect(await fileSystem.getFileSize('a/digits')).toBe(expectedSourceSize);
    });

    test.each(['copyFile', 'moveFile'])('%s never overwrites', async (methodName) => {
      await expect(fileSystem[methodName](`a/${UNUSUAL_NAME}`, 'a/digits')).rejects.toBeDefined();

      expect(await fileSystem.readText('a/digits')).toBe('0123456789');
    });

    test.each(['a', 'missing'])('deletePath leaves nothing at %s', async (path) => {
      await fileSystem.deletePath(path);

      expect(await fileSystem.listDirectory(path)).toEqual([]);
    });
  });

  describe('Archiver', () => {
    const ARCHIVE_PATH = 'b/Paperdesk backup.zip';
    const OPERATIONS = [
      ['createArchive', 'a', 'c/other.zip'],
      ['extractArchive', ARCHIVE_PATH, 'c'],
    ];
    beforeEach(() => archiver.createArchive('a', ARCHIVE_PATH));

    test('an extracted archive has the names and the content of its source', async () => {
      await archiver.extractArchive(ARCHIVE_PATH, 'c');

      expect(await fileSystem.readText(`c/${UNUSUAL_NAME}`)).toBe('%PDF');
    });

    test('getExtractedSize is the size of the source files', async () => {
      expect(await archiver.getExtractedSize(ARCHIVE_PATH)).toBe(14);
    });

    test.each(['getExtractedSize', 'extractArchive'])(
      '%s rejects another kind of file',
      async (methodName) => {
        await expect(archiver[methodName]('a/digits', 'c')).rejects.toMatchObject({
          code: 'corrupt_file',
        });
      },
    );

    test.each(OPERATIONS)('the progress of %s ends at 1', async (methodName, input, output) => {
      const fractions = [];

      await archiver[methodName](input, output, { onProgress: (value) => fractions.push(value) });

      expect(fractions.at(-1)).toBe(1);
    });

    test.each(OPERATIONS)(
      '%s can be cancelled while it runs',
      async (methodName, input, output) => {
        const controller = new AbortController();
        const options = { signal: controller.signal, onProgress: () => controller.abort() };

        await expect(archiver[methodName](input, output, options)).rejects.toMatchObject({
          code: 'cancelled',
        });
      },
    );
  });

  test('a Database runs its statements on one connection', async () => {
    const database = await openDatabase('b/test.db');
    await database.executeSql('CREATE TABLE t (value)');
    await database.executeSql('INSERT INTO t VALUES (?)', ['kept']);

    for (const sql of ['BEGIN', 'DELETE FROM t', 'ROLLBACK']) await database.executeSql(sql);

    expect(await database.executeSql('SELECT value FROM t')).toEqual([{ value: 'kept' }]);
    await database.close();
  });
}
