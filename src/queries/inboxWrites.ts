import pLimit from 'p-limit';

/** Marks reach the forge in the order they were made. */
export const inboxWrites = pLimit(1);

/** A read that overtook a mark would bring its row, or its count, back for a moment. */
export const afterInboxWrites = <Data>(read: () => Promise<Data>) => inboxWrites(() => {}).then(read);
