export const settings = {
  appearance: "Appearance",
  theme: "Theme",
  themes: {
    system: "System",
    light: "Light",
    dark: "Dark",
  },
  textSize: "Text size",
  yourNotes: "Your notes",
  sources: "Sources",
  app: "App",
  language: "Language",
  languages: {
    system: "Same as the device",
    ar: "العربية",
    en: "English",
  },
  storage: "Storage",
  storageUsed: "Photos and recordings on this device",
  storageEvictable: "Safely uploaded",
  storageMessage:
    "Uploaded files can be removed from this device. They download again when you open their notes.",
  freeUpSpace: "Free up space",
  spaceFreed: "Space freed",
  about: "Version and licences",
  version: "Version {{version}}",
  licences: "Fonts and open-source libraries",
  signOut: "Sign out",
  signOutTitle: "Sign out?",
  signOutMessage: "Your notes stay in your account and are removed from this device.",
  signOutPending_one:
    "{{count, number}} change has not been uploaded. It stays on this device and uploads the next time you sign in here.",
  signOutPending_other:
    "{{count, number}} changes have not been uploaded. They stay on this device and upload the next time you sign in here.",
  deleteAccount: "Delete account",
  deleteTitle: "Delete your account?",
  deleteMessage:
    "Every note, photo and recording is erased for good, on all your devices. Export your notes first if you want a copy.",
  deleteWord: "delete",
  deletePrompt: "Type “{{word}}” to confirm",
  deleteForever: "Delete for good",
  deleteOffline: "Deleting the account needs a connection.",
}
