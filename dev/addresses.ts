/** Where `npm run dev` listens. */
export const DEV_PORTS = { api: 3000, smtp: 1025, inbox: 1080, metro: 8081, preview: 8082 }

export const API_URL = `http://127.0.0.1:${DEV_PORTS.api}`
export const INBOX_URL = `http://127.0.0.1:${DEV_PORTS.inbox}`
export const DEMO_EMAIL = "reader@example.com"
