export const FLATTEN_QUESTION = {
  title: 'Flatten annotations?',
  message: "They will become part of the PDF and can't be edited or erased afterwards.",
  confirmLabel: 'Flatten',
};

export const PROTECTED_QUESTION = {
  title: 'Save annotations permanently?',
  message:
    "To keep them behind this document's password, they will become part of the PDF and can't be edited or erased afterwards.",
  confirmLabel: 'Save',
};
