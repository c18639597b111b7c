const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement, which local notifications do not need. List this plugin
 * before expo-notifications: mods run in reverse order of registration.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
};
