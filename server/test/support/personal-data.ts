/** Returns the methods of a `PersonalDataProvider`. Each takes a user and runs in its own transaction. */
export function bindDataProvider(testContext, providerClass) {
  const bindMethod = (methodName) => (user) =>
    testContext.dataSource.transaction((manager) =>
      testContext.application.get(providerClass)[methodName](manager, user.id),
    );
  return {
    summarizeOpenRecords: bindMethod('summarizeOpenRecords'),
    closeOpenRecords: bindMethod('closeOpenRecords'),
    purgeRecords: bindMethod('purgeRecords'),
    exportRecords: bindMethod('exportRecords'),
  };
}
