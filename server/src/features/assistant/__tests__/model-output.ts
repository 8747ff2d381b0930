const UNSTATED_FIELDS = {
  assigneeName: null,
  channel: null,
  conversationName: null,
  dateRange: null,
  documentKind: null,
  documentState: null,
  dueDate: null,
  isNextOnly: false,
  isOverdueOnly: false,
  isUnreadOnly: false,
  personName: null,
  resultPosition: null,
  searchText: null,
};

/** What a model returns for a message with one request. The schema drops the fields of other intents. */
export function buildModelOutput(request: object) {
  return { requests: [{ ...UNSTATED_FIELDS, ...request }] };
}
