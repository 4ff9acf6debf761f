/** Arranges the tests of Settings and its pages. */
import {fireEvent, screen} from '@testing-library/react-native';
import type {Member, Worker} from '../../src/domain/types';
import type {FakeServer} from '../fakeServer/FakeServer';
import {FakeWorkspace} from '../fakeServer/FakeWorkspace';
import {launchApp} from './app';
import {MAIN_SPACE_ID, buildSpace, buildWorkspace} from './factories';
import type {FakeDevice} from './FakeDevice';
import {pressButton, pressControl} from './interactions';
import {createVenue, type VenueOptions} from './venue';

export type TeamOptions = VenueOptions & {
  teammates?: Member[];
  workers?: Worker[];
};

export const createTeamVenue = ({
  teammates = [],
  workers = [],
  ...options
}: TeamOptions = {}) => {
  const venue = createVenue(options);
  teammates.forEach(member => venue.workspace.saveRow('members', member));
  workers.forEach(worker => venue.workspace.saveRow('workers', worker));
  return venue;
};

/** A workspace named Moon Loft, with no members yet. */
export const addOtherWorkspace = ({database}: FakeServer) => {
  const workspace = new FakeWorkspace(
    buildWorkspace({id: 'workspace-2', name: 'Moon Loft'}),
  );
  workspace.saveRow('spaces', buildSpace({id: MAIN_SPACE_ID}));
  database.workspaces.push(workspace);
  return workspace;
};

/** `rowName` matches a row of the Settings tab. */
export const launchOnSettingsPage = async (
  device: FakeDevice,
  rowName: RegExp,
) => {
  await launchApp(device);
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
};

export const openSettingsPage = async (
  rowName: RegExp,
  options?: TeamOptions,
) => {
  const venue = createTeamVenue(options);
  await launchOnSettingsPage(venue.device, rowName);
  return venue;
};

/** Presses a row, then the button of the same name in its dialog. */
export const confirmAction = async (name: string) => {
  await pressButton(new RegExp(`^${name}`));
  await pressButton(name);
};

export const turnOnSwitch = (label: string) =>
  fireEvent(screen.getByLabelText(label), 'valueChange', true);

export const listCacheKeys = ({storage}: FakeDevice) =>
  Object.keys(storage.values).filter(key => key.startsWith('cache/'));
