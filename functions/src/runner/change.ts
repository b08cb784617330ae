/** One update of a document, as a trigger reports it. */
export interface Change<Doc> {
  before: Doc;
  after: Doc;
  changedAt: number;
}
