const { writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { withXcodeProject } = require('expo/config-plugins');

const FILE = 'Pro.storekit';
const GROUP_ID = '20000001';

/** @param {string} productId */
const configuration = (productId) => ({
  identifier: '5A1E0001',
  version: { major: 3, minor: 0 },
  settings: {},
  products: [],
  nonRenewingSubscriptions: [],
  subscriptionGroups: [
    {
      id: GROUP_ID,
      name: 'Pro',
      localizations: [],
      subscriptions: [
        {
          productID: productId,
          type: 'RecurringSubscription',
          recurringSubscriptionPeriod: 'P1Y',
          referenceName: 'Pro, yearly',
          displayPrice: '14.99',
          localizations: [
            { locale: 'en_US', displayName: 'Pro', description: 'Every route, every colour' },
          ],
          internalID: '20000002',
          subscriptionGroupID: GROUP_ID,
          groupNumber: 1,
          familyShareable: false,
          introductoryOffer: null,
          adHocOffers: [],
          codeOffers: [],
        },
      ],
    },
  ],
});

/**
 * Adds a StoreKit configuration to the Xcode project, for trying Pro without App Store Connect.
 * It is in no target, so it never ships.
 * @type {import('expo/config-plugins').ConfigPlugin<{ productId: string }>}
 */
module.exports = (config, { productId }) =>
  withXcodeProject(config, (mod) => {
    const contents = JSON.stringify(configuration(productId), null, 2);
    writeFileSync(join(mod.modRequest.platformProjectRoot, FILE), contents);
    const project = mod.modResults;
    project.addFile(FILE, project.getFirstProject().firstProject.mainGroup, {
      lastKnownFileType: 'text',
    });
    return mod;
  });
