export const errors = {
  network: "The server could not be reached. Check your connection and try again.",
  timeout: "The server took too long to answer. Try again.",
  unexpected_response:
    "This network did not reach Shawarid. It may need you to sign in to its Wi-Fi.",
  invalid_code: "That code is not right. Check it and try again.",
  code_expired: "That code has expired. Ask for a new one.",
  too_many_codes:
    "Too many codes were sent to this address. Use the latest one, or try again in an hour.",
  too_many_attempts: "Too many wrong codes were entered. Try again later.",
  rate_limited: "Too many requests. Wait a moment and try again.",
  mail_unavailable: "The email could not be sent. Try again in a moment.",
  service_unavailable: "The server is unavailable right now. Try again in a moment.",
  internal_error: "The server had a problem. Try again in a moment.",
  validation_failed: "The server did not accept this. Edit it and try again.",
  payload_too_large: "This is too large to upload.",
  unsupported_media_type: "This kind of file cannot be uploaded.",
  media_missing:
    "Its photo or recording is no longer available. The text is kept: edit the note to replace or remove the file.",
  invalid_isbn: "That is not an ISBN. It has 10 digits, or 13 that start with 978 or 979.",
  invalid_isbn_check_digit: "The last digit does not match the rest. Check the number for a typo.",
  ocr_busy: "The server is busy reading other photos. Try again in a moment.",
  ocr_timeout: "Reading took too long. Try again, or crop the photo to the text you need.",
  disk_full: "This device is out of space. Free some up and try again.",
  unknown: "That did not work. Try again.",
}
