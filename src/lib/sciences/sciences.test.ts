import { getNote } from "@/lib/notes/queries"
import { addScience, deleteScience, DuplicateScienceError } from "@/lib/sciences/sciences"
import { getBuiltInScience } from "@/lib/taxonomy/builtIn"

import { createNote } from "../../../test/support/noteFactory"
import { createOfflineAccount, disposeDevices } from "../../../test/support/testDevice"

afterEach(disposeDevices)

test("a name that differs only in vowel marks and hamza is a duplicate", async () => {
  const account = await createOfflineAccount()
  const existingScience = await addScience(account, "fiqh", "فقه الأقمار")

  const addition = addScience(account, "fiqh", " فِقْهُ  الاقمار ")

  await expect(addition).rejects.toThrow(DuplicateScienceError)
  await expect(addition).rejects.toMatchObject({ existingScience })
})

test.each(["nameAr", "nameEn"] as const)("a built-in science's %s is a duplicate", async field => {
  const account = await createOfflineAccount()
  const name = getBuiltInScience("fiqh.worship")![field].toUpperCase()

  await expect(addScience(account, "fiqh", name)).rejects.toThrow(DuplicateScienceError)
})

test("one name in two specialties gives two sciences", async () => {
  const account = await createOfflineAccount()

  const first = await addScience(account, "fiqh", "مسائل")
  const second = await addScience(account, "hadith", "مسائل")

  expect(first.id).not.toBe(second.id)
})

test("deleting a custom science removes it from its notes at once", async () => {
  const account = await createOfflineAccount()
  const { id } = await addScience(account, "fiqh", "مسائل")
  const noteId = await createNote(account, { scienceIds: [id, "fiqh.worship"] })

  await deleteScience(account, id)

  expect(await getNote(account, noteId)).toMatchObject({ scienceIds: ["fiqh.worship"] })
})

test("a built-in science cannot be deleted", async () => {
  const account = await createOfflineAccount()
  const noteId = await createNote(account, { scienceIds: ["fiqh.worship"] })

  await deleteScience(account, "fiqh.worship")

  expect(await getNote(account, noteId)).toMatchObject({ scienceIds: ["fiqh.worship"] })
})
