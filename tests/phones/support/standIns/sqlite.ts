import type { Database, SqlJsStatic, SqlValue, Statement } from 'sql.js';
import type { Bridge } from '../runtime/bridge';

/** One database file, which outlives the app, and the calls that expo-sqlite's native half makes on it. */
export function createSqlite(engine: SqlJsStatic) {
  const statements = new Map<number, Statement>();
  let file: Uint8Array | undefined;
  let connection: Database | undefined;
  let isFull = false;
  const connect = () => (connection ??= new engine.Database(file?.slice()));

  function close() {
    try {
      file = connection?.export() ?? file;
    } catch {
      // sql.js copies a file through SQLite, which can no more write to a damaged one than read it.
    }
    connection?.close();
    connection = undefined;
  }

  const calls = {
    exec(sql: string) {
      if (isFull && sql === 'COMMIT') throw new Error('database or disk is full');
      connect().exec(sql);
    },
    prepare: (id: number, sql: string) => void statements.set(id, connect().prepare(sql)),
    run(id: number, values: SqlValue[]) {
      const statement = statements.get(id)!;
      statement.bind(values);
      const firstRowValues = statement.step() ? statement.get() : [];
      return { firstRowValues, changes: connect().getRowsModified() };
    },
    rest(id: number) {
      const statement = statements.get(id)!;
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    },
    reset: (id: number) => void statements.get(id)!.reset(),
    columns: (id: number) => statements.get(id)!.getColumnNames(),
    finalize: (id: number) => void statements.get(id)!.free(),
  };

  return {
    call: async (name: keyof typeof calls, ...args: unknown[]): Promise<unknown> =>
      Reflect.apply(calls[name], undefined, args),
    close,
    query: (sql: string) => connect().exec(sql)[0]?.values ?? [],
    /** While it is, every transaction fails at its end. */
    setFull: (full: boolean) => void (isFull = full),
    /** Closes the connection, like `writeFile`. */
    readFile() {
      close();
      return Buffer.from(file!);
    },
    writeFile(bytes: Uint8Array) {
      close();
      file = Uint8Array.from(bytes);
    },
  };
}

export type Sqlite = ReturnType<typeof createSqlite>;

/** It has no way to delete the file, so a call that would fails the test. */
export function sqliteModules({ expose, expoModule }: Bridge, call: Sqlite['call']) {
  let lastId = 0;

  function NativeStatement() {
    const id = (lastId += 1);
    return expose({
      id,
      runAsync: (_database: unknown, values: object) => call('run', id, Object.values(values)),
      getAllAsync: () => call('rest', id),
      resetAsync: () => call('reset', id),
      getColumnNamesAsync: () => call('columns', id),
      finalizeAsync: () => call('finalize', id),
    });
  }

  function NativeDatabase() {
    return expose({
      initAsync: async () => undefined,
      execAsync: (sql: string) => call('exec', sql),
      prepareAsync: ({ id }: { id: number }, sql: string) => call('prepare', id, sql),
    });
  }

  return {
    ExpoSQLite: expoModule({
      defaultDatabaseDirectory: '/documents/SQLite',
      ensureDatabasePathExistsAsync: async () => undefined,
      NativeDatabase,
      NativeStatement,
    }),
  };
}
