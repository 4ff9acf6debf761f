import {createSelector} from '@reduxjs/toolkit';
import sortBy from 'lodash/sortBy';
import {ROLES_BY_RANK} from '../../domain/roles';
import {foldText} from '../../domain/text';
import {selectMembersById} from '../cache/selectors';

/** By role, then by name. */
export const selectActiveMembers = createSelector(
  [selectMembersById],
  members =>
    sortBy(
      Object.values(members).filter(member => member.status === 'active'),
      member => ROLES_BY_RANK.indexOf(member.role),
      member => foldText(member.displayName),
    ),
);
