export const exporting = {
  title: "Export all",
  introTitle: "Keep a copy of your notes",
  introMessage: "One file with every note, to save wherever you like.",
  fileCount_one: "{{count, number}} photo or recording",
  fileCount_other: "{{count, number}} photos and recordings",
  format: "Format",
  formats: {
    zip: {
      name: "Full backup",
      description: "A ZIP file with your photos and recordings. Best for restoring.",
    },
    json: {
      name: "JSON",
      description: "Text and classification, for importing or for other programs.",
    },
    txt: {
      name: "Plain text",
      description: "For reading and printing. It cannot be imported.",
    },
  },
  start: "Export",
  emptyTitle: "Nothing to export yet",
  emptyMessage: "Your notes can be exported at any time. If you have a backup, you can import it.",
  linksOnly: "This format holds only links to photos and recordings, and they need your sign-in.",
  offline_one:
    "You are offline. {{count, number}} file is not on this device and will be left out.",
  offline_other:
    "You are offline. {{count, number}} files are not on this device and will be left out.",
  incomplete:
    "This device has not finished its first sync. The export holds only the notes that have arrived.",
  running: "Exporting",
  keepOpen: "Keep Shawarid open until it finishes.",
  stages: {
    notes: "Notes",
    files: "Photos and recordings",
  },
  leaveTitle: "Stop and leave?",
  leaveMessage: "The export has not finished, and no file will be made.",
  stop: "Stop",
  stay: "Keep going",
  readyTitle: "Your export is ready",
  readyMessage: "Save it outside this phone, such as in a cloud drive or on a computer.",
  share: "Save or share",
  again: "New export",
  failedTitle: "The export failed",
  changeFormat: "Choose another format",
  missing_one:
    "{{count, number}} file could not be downloaded. The text of its note is in the backup.",
  missing_other:
    "{{count, number}} files could not be downloaded. The text of their notes is in the backup.",
  missingMore: "The full list is inside the backup.",
  sizes: {
    kilobytes: "{{size, number}} KB",
    megabytes: "{{size, number}} MB",
    gigabytes: "{{size, number}} GB",
  },
  labels: {
    specialties: "Specialties",
    sciences: "Sciences",
    source: "Source",
    speaker: "Speaker",
    chapter: "Chapter",
    pageReference: "Page",
    image: "Photo",
    audio: "Recording",
    date: "Date",
    series: "Series",
    missingFiles: "Files that are not in this backup",
  },
}
