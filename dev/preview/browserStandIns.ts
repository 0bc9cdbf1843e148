import { z } from 'zod';
import { createFakePushService, type FakePushService } from '../fakes/fakePushService';

const PERMISSION_STORAGE_KEY = 'preview.permission';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied']).catch('undetermined');

/** Reads `?permission=` and `?link=`. As on a phone, the permission outlasts a restart. */
export function createPreviewPushService(parameters: URLSearchParams): FakePushService {
  const pushService = createFakePushService({
    permission: permissionSchema.parse(
      parameters.get('permission') ?? localStorage.getItem(PERMISSION_STORAGE_KEY),
    ),
    initialLink: parameters.get('link') ?? undefined,
  });
  pushService.store.subscribe(({ permission }) =>
    localStorage.setItem(PERMISSION_STORAGE_KEY, permission),
  );
  return pushService;
}

/** Shows shared text in a dialog, in a browser that has no share sheet. */
export function installShareDialog(): void {
  const browser: Partial<Navigator> = navigator;
  browser.share ??= data => {
    alert(data?.text);
    return Promise.resolve();
  };
}
