import {
  MAX_IMAGE_COUNT,
  MAX_NAME_LENGTH,
  MAX_PAGE_COUNT,
  MAX_PDF_BYTES,
  MAX_SIGNATURE_COUNT,
  type ErrorCode,
} from '@paperdesk/contracts';

import { formatCount, formatFileSize } from './format';

export interface Message {
  title: string;
  message: string;
}

/** For each error code: what happened (`title`) and what to do next (`message`). */
export const errorMessages: Record<ErrorCode, Message> = {
  corrupt_file: {
    title: "This file couldn't be opened",
    message: 'It may be damaged or incomplete. Ask for a new copy and try again.',
  },
  file_not_found: {
    title: "This file couldn't be found",
    message: 'It may have been moved or deleted. Choose it again.',
  },
  unavailable_file: {
    title: "This file couldn't be opened",
    message: 'It may not be downloaded yet. Open it in the app that has it, then try again.',
  },
  limit_exceeded: {
    title: 'This document is too large',
    message: `A PDF can be up to ${formatFileSize(MAX_PDF_BYTES)} and ${formatCount(MAX_PAGE_COUNT, 'page')}, and can be made from up to ${MAX_IMAGE_COUNT} photos. Try it in smaller parts.`,
  },
  unreadable_image: {
    title: "This image couldn't be opened",
    message: 'Choose a JPG, PNG, HEIC or WebP image.',
  },
  unsupported_character: {
    title: "Some characters can't be used",
    message: 'Remove emoji and rare symbols from the text, then try again.',
  },
  password_required: {
    title: 'This file is protected',
    message: 'Open it and enter its password first.',
  },
  incorrect_password: {
    title: 'Incorrect password',
    message: 'Check capital letters and spaces, then try again.',
  },
  invalid_password: {
    title: "This password can't be used",
    message: 'Choose a shorter password without emoji or invisible characters.',
  },
  protected_input: {
    title: 'Unlock the file first',
    message: 'Remove its password, then try again.',
  },
  invalid_name: {
    title: 'Enter a name',
    message: `Use 1 to ${MAX_NAME_LENGTH} characters other than / \\ : * ? " < > |`,
  },
  signature_limit: {
    title: `You can save up to ${MAX_SIGNATURE_COUNT} signatures`,
    message: 'Delete one to make room for a new one.',
  },
  storage_full: {
    title: 'Not enough storage',
    message: 'Your documents are unchanged. Free up some space and try again.',
  },
  database_unreadable: {
    title: "Your file list couldn't be read",
    message: 'Your PDFs are still on this device, and nothing has been deleted.',
  },
  database_too_new: {
    title: 'Update Paperdesk to open your files',
    message: 'They were saved by a newer version of the app. Nothing has been changed.',
  },
  backup_damaged: {
    title: "This backup couldn't be read",
    message:
      'It is damaged, incomplete or not a Paperdesk backup. Nothing was changed. Copy it again, or choose another.',
  },
  backup_too_new: {
    title: 'Update Paperdesk to restore this backup',
    message: 'It was made by a newer version of the app. Nothing was changed.',
  },
  invalid_request: {
    title: "That didn't work",
    message: 'Your documents are unchanged. Go back and try again.',
  },
  engine_timeout: {
    title: 'This is taking too long',
    message: 'Your documents are unchanged. Try again, or try fewer pages.',
  },
  engine_terminated: {
    title: 'Your device ran out of memory',
    message: 'Your documents are unchanged. Close other apps and try again.',
  },
  webassembly_unavailable: {
    title: 'Lockdown Mode is blocking PDFs',
    message:
      'In Settings, open Privacy & Security, Lockdown Mode, Configure Web Browsing, and turn off Paperdesk. Then reopen the app.',
  },
  webview_outdated: {
    title: 'Android System WebView needs an update',
    message: 'Update "Android System WebView" in the Play Store, then reopen the app.',
  },
  redaction_failed: {
    title: "This document couldn't be redacted",
    message:
      'A check found marked content that could not be removed, so no copy was saved. Export the pages as images, make a PDF from them and redact that.',
  },
  offline: {
    title: 'Conversion needs an internet connection',
    message: 'Connect to Wi-Fi or mobile data and try again.',
  },
  too_large: {
    title: 'File too large (max 25 MB)',
    message: 'Remove large pictures or split the file, then try again.',
  },
  encrypted_input: {
    title: 'Remove the password and try again',
    message: 'This file is password-protected. Save a copy without the password in Word or Excel.',
  },
  unsupported: {
    title: "This file couldn't be converted",
    message:
      'It is empty, damaged, or in an unsupported format. Save it as DOCX or XLSX and retry.',
  },
  conversion_failed: {
    title: 'The conversion failed',
    message: 'Try again. If it keeps failing, save a new copy of the file and convert that.',
  },
  conversion_timeout: {
    title: 'The conversion took too long',
    message: 'Try again on a faster connection, or with a smaller file.',
  },
  server_unreachable: {
    title: "The conversion service couldn't be reached",
    message: 'Check your connection, or try again in a few minutes.',
  },
  server_busy: {
    title: 'The conversion service is busy',
    message: 'Try again in a moment.',
  },
  rate_limited: {
    title: "You've reached the hourly conversion limit",
    message: 'Try again later.',
  },
  invalid_response: {
    title: 'This network may need you to sign in',
    message: "The reply wasn't a PDF. Sign in to the Wi-Fi in your browser, then try again.",
  },
  interrupted: {
    title: 'The conversion was interrupted',
    message: 'The app was closed before it finished. Choose the file again.',
  },
  cancelled: { title: 'Cancelled', message: 'Nothing was changed.' },
  internal_error: {
    title: 'Something went wrong',
    message: 'Your documents are unchanged. Try again.',
  },
};
