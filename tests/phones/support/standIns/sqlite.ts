import type { Database, SqlJsStatic, SqlValue } from 'sql.js';

/** expo-sqlite's asynchronous API over one file, which outlives the app. */
export function createSqlite(engine: SqlJsStatic) {
  let file: Uint8Array | undefined;
  let connection: Database | undefined;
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

  function prepare(database: Database, sql: string) {
    const statement = database.prepare(sql);
    return {
      async executeAsync(values: SqlValue[]) {
        const rows: unknown[] = [];
        statement.bind(values);
        while (statement.step()) rows.push(statement.getAsObject());
        return { changes: database.getRowsModified(), getAllAsync: async () => rows };
      },
      finalizeAsync: async () => void statement.free(),
    };
  }

  return {
    module: {
      async openDatabaseAsync() {
        const database = connect();
        return {
          execAsync: async (sql: string) => void database.exec(sql),
          prepareAsync: async (sql: string) => prepare(database, sql),
        };
      },
      // The app never calls this. It is here so that a test would notice if it did.
      async deleteDatabaseAsync() {
        close();
        file = undefined;
      },
    },
    close,
    query: (sql: string) => connect().exec(sql)[0]?.values ?? [],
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
