/**
 * `ItemList` props for tall rows under a search or filter. Each keystroke renders every mounted row, so only about
 * one is mounted beyond the viewport, and the first rows are measured in one layout pass instead of two at a time.
 */
export const SEARCHABLE_LIST_PROPS = {drawDistance: 80, overrideProps: {initialDrawBatchSize: 8}};
