import { createEmail, setUpTestApp } from "./support/test-app.js"
import { startWaitingPoll } from "./support/waiting-poll.js"

const app = setUpTestApp()
let email: string

beforeEach(() => {
  email = createEmail()
})

function verifyCode(code: string) {
  return app.http.post("/auth/verify").send({ email, code })
}

function createWrongCode(code: string) {
  return code === "000000" ? "000001" : "000000"
}

async function enterWrongCodes(code: string, count: number) {
  for (let index = 0; index < count; index++) await verifyCode(createWrongCode(code)).expect(400)
}

function ageCodes(interval: string) {
  return app.environment.query(
    "update sign_in_codes set created_at = created_at - $1::interval where email = $2",
    [interval, email]
  )
}

describe("sign-in", () => {
  test("the mailed code gives a token for a new account", async () => {
    const device = await app.signIn(email)

    const { user } = await device.pull()

    expect(user).toMatchObject({ email, theme: "system", textScale: 1 })
  })

  test("an address reaches one account despite case, spaces and direction marks", async () => {
    const first = await app.signIn(email)
    const code = await app.requestCode(email)

    const { body } = await app.http
      .post("/auth/verify")
      .send({ email: `\u200f ${email.toUpperCase()} `, code })

    expect(body.user.id).toBe(first.user.id)
  })

  test("a code typed in Arabic-Indic digits with spaces is accepted", async () => {
    const code = await app.requestCode(email)

    const typedCode = Array.from(code, digit => "٠١٢٣٤٥٦٧٨٩"[Number(digit)]).join(" ")

    await verifyCode(typedCode).expect(200)
  })

  test.each([
    ["ar-SA,en;q=0.5", 'lang="ar" dir="rtl"', "رمز الدخول"],
    ["en-GB,ar;q=0.5", 'lang="en" dir="ltr"', "sign-in code"],
    ["fr", 'lang="en" dir="ltr"', "sign-in code"],
  ])("the mail follows Accept-Language %s", async (language, htmlAttributes, subject) => {
    await app.http.post("/auth/start").set("Accept-Language", language).send({ email })

    const mail = app.latestMails.get(email)

    expect(mail?.html).toContain(htmlAttributes)
    expect(mail?.subject).toContain(subject)
  })

  test("a wrong code is refused", async () => {
    const code = await app.requestCode(email)

    const { body } = await verifyCode(createWrongCode(code))

    expect(body).toMatchObject({ statusCode: 400, code: "invalid_code" })
  })

  test("another address's code is refused", async () => {
    const code = await app.requestCode(createEmail())

    await verifyCode(code).expect(400)
  })

  test("a code works once, also when it is sent twice at the same time", async () => {
    const code = await app.requestCode(email)

    const responses = await Promise.all([verifyCode(code), verifyCode(code)])

    expect(responses.filter(response => response.ok)).toHaveLength(1)
  })

  test("a code still works after 9 minutes", async () => {
    const code = await app.requestCode(email)
    await ageCodes("9 minutes")

    await verifyCode(code).expect(200)
  })

  test("a code expires after 10 minutes", async () => {
    const code = await app.requestCode(email)
    await ageCodes("10 minutes 1 second")

    expect((await verifyCode(code)).body.code).toBe("code_expired")
  })

  test("codes and tokens are stored only as hashes", async () => {
    const code = await app.requestCode(email)
    const { body } = await verifyCode(code)

    const rows = await app.environment.query(
      "select code_hash from sign_in_codes union all select token_hash from sessions"
    )

    expect(JSON.stringify(rows)).not.toContain(code)
    expect(JSON.stringify(rows)).not.toContain(body.token)
  })
})

describe("sign-in limits", () => {
  test("the fifth attempt can succeed", async () => {
    const code = await app.requestCode(email)
    await enterWrongCodes(code, 4)

    await verifyCode(code).expect(200)
  })

  test("five wrong attempts end a code", async () => {
    const code = await app.requestCode(email)
    await enterWrongCodes(code, 5)

    expect((await verifyCode(code)).body.code).toBe("code_expired")
  })

  test("concurrent attempts do not exceed the limit", async () => {
    const wrongCode = createWrongCode(await app.requestCode(email))

    const responses = await Promise.all(Array.from({ length: 12 }, () => verifyCode(wrongCode)))

    expect(responses.filter(({ body }) => body.code === "invalid_code")).toHaveLength(5)
  })

  test("an address gets five codes an hour", async () => {
    for (let index = 0; index < 5; index++) await app.requestCode(email)

    const { body } = await app.http.post("/auth/start").send({ email })

    expect(body).toMatchObject({ statusCode: 429, code: "too_many_codes" })
  })

  test("an address gets codes again after an hour", async () => {
    for (let index = 0; index < 5; index++) await app.requestCode(email)
    await ageCodes("61 minutes")

    await app.http.post("/auth/start").send({ email }).expect(204)
  })

  test("20 wrong attempts block even the right code", async () => {
    for (let index = 0; index < 4; index++) await enterWrongCodes(await app.requestCode(email), 4)
    const code = await app.requestCode(email)
    await enterWrongCodes(code, 4)

    const { body } = await verifyCode(code)

    expect(body).toMatchObject({ statusCode: 429, code: "too_many_attempts" })
  })

  test("the block after 20 wrong attempts ends after a day", async () => {
    for (let index = 0; index < 4; index++) await enterWrongCodes(await app.requestCode(email), 5)
    await ageCodes("25 hours")

    await verifyCode(await app.requestCode(email)).expect(200)
  })
})

describe("sign-out", () => {
  test("revokes only that device's token", async () => {
    const [phone, tablet] = [await app.signIn(email), await app.signIn(email)]

    await phone.http.post("/auth/sign-out").expect(204)

    await phone.http.get("/sync?since=0").expect(401)
    await tablet.http.get("/sync?since=0").expect(200)
  })

  test("answers the device's waiting poll with 401", async () => {
    const device = await app.signIn()
    const poll = await startWaitingPoll(app, device)

    await device.http.post("/auth/sign-out").expect(204)

    expect((await poll.response).status).toBe(401)
  })
})
