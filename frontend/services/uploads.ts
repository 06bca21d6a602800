import type { StoredPicture } from '@csm/contract/schemas/uploads';

import { upload } from '@/api/files';
import type { PickedFile } from '@/platform/pick-file';

export const uploadPicture = (file: PickedFile): Promise<StoredPicture> => upload('/pictures', file);
