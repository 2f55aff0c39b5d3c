const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Reminders are local, so signing needs no push capability. Mods run in reverse order, so app.json
 * lists this plugin before expo-notifications, which adds the entitlement.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
};
