import type { Context } from '../../context';
import { notFound } from '../../http/api-error';

// A phone reads these when the app is installed, and from then on opens our links in it.

export async function serveAppleAppLinks({ settings: { appleAppId } }: Context): Promise<string> {
  if (!appleAppId) throw notFound();
  // Android's list of the same paths is in app/app.config.ts.
  const components = [{ '/': '/p/*' }, { '/': '/app/*' }];
  return JSON.stringify({ applinks: { details: [{ appIDs: [appleAppId], components }] } });
}

export async function serveAndroidAppLinks({ settings: { androidApp } }: Context): Promise<string> {
  if (!androidApp) throw notFound();
  const target = {
    namespace: 'android_app',
    package_name: androidApp.packageName,
    sha256_cert_fingerprints: androidApp.fingerprints,
  };
  return JSON.stringify([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
}
