import type { SQLiteDatabase } from 'expo-sqlite';
import initSqlJs, { type Database, type SqlValue } from 'sql.js';

// Real SQLite, compiled to WebAssembly, behind the part of expo-sqlite that the app calls.

type Connection = Pick<
  SQLiteDatabase,
  'execAsync' | 'runAsync' | 'getAllAsync' | 'getFirstAsync' | 'closeAsync'
>;

/** What tests can do to the phone's disk. */
export const disk = {
  /** By path. A test may put a file's bytes here before it is opened. */
  files: new Map<string, Database | Uint8Array>(),
  /** Called before each statement; it may throw to make that one fail. */
  beforeStatement: null as ((sql: string) => void) | null,
};

let engine: ReturnType<typeof initSqlJs> | undefined;

export async function openDatabaseAsync(
  name: string,
  _options?: object,
  directory = 'SQLite',
): Promise<Connection> {
  const path = `${directory.replace(/\/$/, '')}/${name}`;
  const { Database } = await (engine ??= initSqlJs());
  const file = disk.files.get(path);
  // A new connection finds only what was committed, as after the app has been killed.
  const database = new Database(file instanceof Database ? file.export() : file);
  disk.files.set(path, database);
  let closed = false;

  async function run<Result>(sql: string, statement: () => Result): Promise<Result> {
    // Calls cross to a native queue, so those of different callers interleave.
    await Promise.resolve();
    if (closed) throw new Error('Access to closed resource');
    disk.beforeStatement?.(sql);
    return statement();
  }

  const rows = <Row>(sql: string, params: unknown) =>
    run(sql, () =>
      database
        .exec(sql, params as SqlValue[])
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((c, i) => [c, row[i]])) as Row),
        ),
    );

  return {
    execAsync: (sql) => run(sql, () => void database.exec(sql)),
    runAsync: (sql: string, params?: unknown) =>
      run(sql, () => {
        database.run(sql, params as SqlValue[]);
        return { changes: database.getRowsModified(), lastInsertRowId: 0 };
      }),
    getAllAsync: <Row>(sql: string, params?: unknown) => rows<Row>(sql, params),
    getFirstAsync: async <Row>(sql: string, params?: unknown) =>
      (await rows<Row>(sql, params))[0] ?? null,
    closeAsync: async () => void (closed = true),
  };
}
