import { createAction } from '@reduxjs/toolkit';
import type { Role } from '@wellmet/contract/editions';

/**
 * The user's role in each edition, by its id, whenever the list of editions changes. Slices
 * answer it by erasing whatever a lost role or membership gave.
 */
export const rolesChanged = createAction<Record<string, Role>>('rolesChanged');
