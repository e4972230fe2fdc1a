import type { Api } from "../platform/http/api";
import type { Settings } from "../platform/settings";

const LINKED_PATHS = ["/join/*", "/events/*"];

/** The files by which iOS and Android let an installed app open this server's links. */
export function appLinkFiles(site: Api, settings: Settings): void {
  const { IOS_APP_IDS, ANDROID_PACKAGE, ANDROID_CERT_FINGERPRINTS } = settings;
  if (IOS_APP_IDS.length > 0) {
    const components = LINKED_PATHS.map((path) => ({ "/": path }));
    site.get("/.well-known/apple-app-site-association", () => ({
      applinks: { details: [{ appIDs: IOS_APP_IDS, components }] },
    }));
  }
  if (ANDROID_PACKAGE && ANDROID_CERT_FINGERPRINTS.length > 0) {
    site.get("/.well-known/assetlinks.json", () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS.map((each) => each.toUpperCase()),
        },
      },
    ]);
  }
}
