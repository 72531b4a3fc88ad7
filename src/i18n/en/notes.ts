export const notes = {
  newNote: "New note",
  emptyTitle: "Add your first note",
  emptyMessage: "Write it, photograph the page or say it aloud. It saves even without internet.",
  types: {
    text: "Text",
    image: "Photo",
    audio: "Voice",
  },
  untitled: {
    text: "Note",
    image: "Photo note",
    audio: "Voice note",
  },
  periods: {
    today: "Today",
    yesterday: "Yesterday",
    week: "This week",
  },
  syncStates: {
    pending: "Waiting to upload",
    failed: "Upload failed",
    conflict: "Conflict copy",
  },
  draftFound: "Unsaved draft: {{title}}",
  resumeDraft: "Continue",
  copy: "Copy text",
  copied: "Copied",
  deleted: "Note deleted",
  goBack: "Go back",
  missingTitle: "This note was deleted",
  missingMessage: "It was removed on this device or on another one.",
}
