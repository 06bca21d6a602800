import type { StoredPicture } from '@csm/contract/schemas/uploads';

import { upload } from '@/lib/files';
import type { PickedFile } from '@/lib/pick-file';

export const uploadPicture = (file: PickedFile): Promise<StoredPicture> => upload('/pictures', file);
