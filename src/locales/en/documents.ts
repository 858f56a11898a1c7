import {DOCUMENT_WORDS} from '../../../documents/words';

export const documents = {
  words: DOCUMENT_WORDS,
  pdf: 'PDF',
  shareOrPrint: 'Share or print',
  pdfOf: {order: 'Order {{label}} as a PDF', quote: 'Quote {{label}} as a PDF'},
  hints: {
    draft: 'It is marked as a draft, and shows today’s prices.',
    pendingSync: 'Until it has a number, it carries its short reference.',
  },
  perLine: 'One PDF for each product line',
  perLineHint: 'Each has only its own rows and total.',
  download: 'Download',
  print: 'Print',
  failed: 'The PDF could not be made. Try again.',

  confirmation: 'Email a copy',
  confirmationHint:
    'After Submit, the contacts that you tick get the PDF as soon as it has its number.',
  nobody: 'To nobody',
  noEmail: 'Email is not set up',
  noEmailHint:
    'This server cannot send email. Share the PDF from this device instead.',
  noContactsTitle: 'No contact has an email address',
  noContactsMessage: 'Add one, and they can get a copy.',
};
