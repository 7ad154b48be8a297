import { join } from 'node:path';

import { BUILT_IN_PROVIDERS } from '@consort/engine/providers';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withPlugins,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const PROVIDER_HOSTS = Object.values(BUILT_IN_PROVIDERS).map(
  ({ baseUrl }) => new URL(baseUrl).hostname,
);

const trusting = (...sources: string[]) => ({
  certificates: sources.map((src) => ({ $: { src } })),
});

const ANDROID_POLICY = {
  'network-security-config': {
    'base-config': {
      $: { cleartextTrafficPermitted: 'true' },
      'trust-anchors': trusting('system', 'user'),
    },
    'domain-config': {
      $: { cleartextTrafficPermitted: 'false' },
      domain: PROVIDER_HOSTS.map((host) => ({ $: { includeSubdomains: 'true' }, _: host })),
      'trust-anchors': trusting('system'),
    },
  },
};

const withPolicyFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const resources = await AndroidConfig.Paths.getResourceFolderAsync(
        project.modRequest.projectRoot,
      );
      await XML.writeXMLAsync({ path: join(resources, 'xml/own_hosts.xml'), xml: ANDROID_POLICY });
      return project;
    },
  ]);

const withPolicyInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (project) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults).$[
      'android:networkSecurityConfig'
    ] = '@xml/own_hosts';
    return project;
  });

const withTransportSecurity: ConfigPlugin = (config) =>
  withInfoPlist(config, (project) => {
    // Replaced whole: iOS ignores NSAllowsArbitraryLoads beside the template's NSAllowsLocalNetworking.
    project.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: true,
      NSExceptionDomains: Object.fromEntries(
        PROVIDER_HOSTS.map((host) => [
          host,
          { NSIncludesSubdomains: true, NSExceptionAllowsInsecureHTTPLoads: false },
        ]),
      ),
    };
    return project;
  });

/**
 * Allows plain http and user-installed authorities for the user's own hosts. Their names are not
 * known at build time, so the rule is inverted: the built-in providers' hosts are the exception.
 */
const withOwnHosts: ConfigPlugin = (config) =>
  withPlugins(config, [withPolicyFile, withPolicyInManifest, withTransportSecurity]);

export default withOwnHosts;
