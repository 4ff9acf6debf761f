import {Platform} from 'react-native';
import Share from 'react-native-share';
import {shareFile} from '../../src/platform/phone/fileSharing';

jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  isKnownType: ({value}: {value: string}) => ({
    preferredFilenameExtension: value === 'application/pdf' ? 'pdf' : null,
  }),
}));

const PDF_URL = 'data:application/pdf;base64,JVBERg==';

class FakeFileReader {
  result = '';
  onload = () => {};

  async readAsDataURL(blob: Blob) {
    this.result = `data:${blob.type};base64,${btoa(await blob.text())}`;
    this.onload();
  }
}

Object.assign(globalThis, {FileReader: FakeFileReader});

const getShareOptions = async (
  platform: 'android' | 'ios',
  name: string,
  mediaType: string,
) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await shareFile({name, mediaType, content: new Blob(['%PDF'])});
  return jest.mocked(Share.open).mock.lastCall?.[0];
};

test('iOS receives a typed data URL under the full name', async () => {
  expect(await getShareOptions('ios', 'Menu.pdf', 'application/pdf')).toEqual({
    urls: [PDF_URL],
    filenames: ['Menu.pdf'],
    useInternalStorage: true,
    failOnCancel: false,
  });
});

test('Android lists viewers, and receives the name without the extension that it appends', async () => {
  expect(
    await getShareOptions('android', 'Menu v1.2.PDF', 'application/pdf'),
  ).toMatchObject({
    url: PDF_URL,
    filename: 'Menu v1.2',
    showAppsToView: true,
  });
});

test('Android keeps the full name of a type that it does not know', async () => {
  expect(
    await getShareOptions('android', 'Plan.dwg', 'application/acad'),
  ).toMatchObject({filenames: ['Plan.dwg']});
});
