export const sync = {
  badge: {
    synced: "Synced",
    pending: "Pending {{total, number}}",
    offline: "Offline",
    offlinePending: "Offline · pending {{total, number}}",
    attention: "Needs attention",
    receiving: "Syncing",
  },
  initialTitle: "Bringing in your notes",
  initialProgress: "{{received, number}} of {{total, number}}",
}
