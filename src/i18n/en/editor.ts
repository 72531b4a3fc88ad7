export const editor = {
  title: "Title",
  body: "Note text",
  bodyPlaceholder: "Write what you want to keep…",
  counterLabel: "{{length, number}} of {{limit, number}} characters",
  contentRequired: "Add some text, a photo or a recording first.",
  saved: "Note saved",
  leaveTitle: "Save your changes?",
  leaveMessage: "If you leave without saving, they will be lost.",
  saveAndClose: "Save and close",
  discard: "Discard changes",
  keepEditing: "Keep editing",
}
