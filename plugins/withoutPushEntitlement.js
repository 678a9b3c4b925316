const { withEntitlementsPlist } = require('expo/config-plugins');

/** Removes the push entitlement that expo-notifications adds: reminders are local. */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
