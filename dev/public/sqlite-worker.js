// Runs the phone's SQLite version, with FTS5, on the browser's private file system.
import initializeSqlite from "./sqlite/sqlite3.mjs"

const poolPromise = initializeSqlite().then(sqlite =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 16 })
)
const databases = new Map()

const operations = {
  open(pool, fileName) {
    if (!databases.has(fileName)) databases.set(fileName, new pool.OpfsSAHPoolDb(`/${fileName}`))
  },
  execute(_pool, fileName, sql) {
    databases.get(fileName).exec(sql)
  },
  query(_pool, fileName, sql, parameters) {
    return databases.get(fileName).selectObjects(sql, parameters.length ? parameters : undefined)
  },
  close(_pool, fileName) {
    databases.get(fileName).close()
    databases.delete(fileName)
  },
  remove(pool, fileName) {
    pool.unlink(`/${fileName}`)
  },
}

self.onmessage = async ({ data: { id, operation, args } }) => {
  try {
    self.postMessage({ id, result: operations[operation](await poolPromise, ...args) })
  } catch (error) {
    self.postMessage({ id, error: error.message })
  }
}
