/** Lets `successCount` transactions run and rejects the later ones. Returns the Jest spy. */
export function failTransactionsAfter(firestore, successCount) {
  const runTransaction = firestore.runTransaction.bind(firestore);
  let callCount = 0;
  return jest.spyOn(firestore, 'runTransaction').mockImplementation((callback) => {
    callCount += 1;
    return callCount <= successCount
      ? runTransaction(callback)
      : Promise.reject(new Error('Firestore is unavailable.'));
  });
}
