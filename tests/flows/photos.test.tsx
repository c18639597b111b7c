import { fireEvent, screen } from '@testing-library/react-native';

import { confirmDialog, pressButton } from '../support/controls';
import {
  chooseMenuItem,
  getStoredDays,
  openEntry,
  openFocusPoints,
  openNewEntry,
  renderWithDays,
} from '../support/measurementFlows';
import { renderApp, type TestApp } from '../support/renderApp';

const CAMERA_PHOTO = { width: 3024, height: 4032 };

async function openDayWithTwoPhotos() {
  const app = await renderWithDays({ '2027-01-08': { photoFileNames: ['front.jpg', 'side.jpg'] } });
  await openEntry(app, 'Jan 8');
  return app;
}

async function removeFirstPhoto(app: TestApp) {
  await chooseMenuItem(app, 'Photo 1 of 2', 'Remove photo');
  await confirmDialog(app, 'Remove');
}

async function discardForm(app: TestApp) {
  await pressButton(app, 'Close');
  await confirmDialog(app, 'Discard');
}

async function renderDeniedCamera() {
  const app = await renderApp();
  app.fakes.photoPicker.setCameraDenied(true);
  await openNewEntry(app);
  await chooseMenuItem(app, 'Add photo', 'Take a photo');
  return app;
}

test('acceptance check 8: a denied camera shows a message, and the entry still saves', async () => {
  const app = await renderDeniedCamera();
  expect(screen.getByText('Roundbook can’t use the camera')).toBeOnTheScreen();
  await app.user.type(screen.getByLabelText('Waist'), '35');
  await pressButton(app, 'Save');
  expect(getStoredDays(app)).toMatchObject([{ waist: 35, photo_file_names: '[]' }]);
});

test('links to the settings when the camera is denied', async () => {
  const app = await renderDeniedCamera();
  await pressButton(app, 'Open settings');
  expect(app.fakes.system.calls).toEqual(['openSettings']);
});

test('offers the library when the camera is denied', async () => {
  const app = await renderDeniedCamera();
  app.fakes.photoPicker.queuePhotos([CAMERA_PHOTO]);
  await pressButton(app, 'Choose from library');
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('stops offering to add a photo at four', async () => {
  const app = await openDayWithTwoPhotos();
  app.fakes.photoPicker.queuePhotos([CAMERA_PHOTO, CAMERA_PHOTO, CAMERA_PHOTO]);
  await chooseMenuItem(app, 'Add photo', 'Choose from library');
  expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
});

test('shows a message when a picked photo is unreadable', async () => {
  const app = await openDayWithTwoPhotos();
  app.fakes.photoPicker.queuePhotos([Uint8Array.of(1)]);
  await chooseMenuItem(app, 'Add photo', 'Choose from library');
  expect(screen.getByText(/^No photo was added/)).toBeOnTheScreen();
});

test('saves the photo that the user made first as the thumbnail', async () => {
  const app = await openDayWithTwoPhotos();
  await chooseMenuItem(app, 'Photo 2 of 2', 'Make first photo');
  await pressButton(app, 'Save');
  expect(getStoredDays(app)).toMatchObject([{ photo_file_names: '["side.jpg","front.jpg"]' }]);
});

test('deletes a removed photo’s file when the form is saved', async () => {
  const app = await openDayWithTwoPhotos();
  await removeFirstPhoto(app);
  await pressButton(app, 'Save');
  expect(app.fakes.files.getFileNames('photos')).toEqual(['side.jpg']);
});

test('keeps removed photos and deletes added ones when the form is cancelled', async () => {
  const app = await openDayWithTwoPhotos();
  await removeFirstPhoto(app);
  app.fakes.photoPicker.queuePhotos([CAMERA_PHOTO]);
  await chooseMenuItem(app, 'Add photo', 'Take a photo');
  await discardForm(app);
  expect(app.fakes.files.getFileNames('photos')).toEqual(['front.jpg', 'side.jpg']);
});

test('deletes a photo that finishes importing while the discard dialog is open', async () => {
  const app = await openDayWithTwoPhotos();
  app.fakes.photoPicker.queuePhotos([CAMERA_PHOTO]);
  const resumeWrites = app.fakes.faults.pauseWrites();
  await chooseMenuItem(app, 'Add photo', 'Take a photo');
  await pressButton(app, 'Close');
  resumeWrites();
  await app.settle();
  await confirmDialog(app, 'Discard');
  expect(app.fakes.files.getFileNames('photos')).toEqual(['front.jpg', 'side.jpg']);
});

test('keeps the photos of both days when two rows are tapped in quick succession and the form is saved', async () => {
  const app = await renderWithDays({
    '2027-01-01': { photoFileNames: ['first.jpg'] },
    '2027-01-08': { photoFileNames: ['latest.jpg'] },
  });
  await openFocusPoints(app);
  const firstRow = screen.getByRole('button', { name: /^Jan 1/ });
  await pressButton(app, /^Jan 8/);
  fireEvent.press(firstRow);
  await app.settle();
  await pressButton(app, 'Save');
  expect(app.fakes.files.getFileNames('photos')).toEqual(['first.jpg', 'latest.jpg']);
});

describe('after a relaunch', () => {
  async function killDuringCapture(whileClosed?: (app: TestApp) => void) {
    const app = await renderApp();
    await openNewEntry(app);
    await app.user.type(screen.getByLabelText('Waist'), '35.5');
    jest.spyOn(app.services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await chooseMenuItem(app, 'Add photo', 'Take a photo');
    await app.relaunch(() => {
      app.fakes.photoPicker.setPendingPhotos([CAMERA_PHOTO]);
      whileClosed?.(app);
    });
    return app;
  }

  test('the form and the photo come back if the app was killed during capture', async () => {
    await killDuringCapture();
    expect(await screen.findByLabelText('Waist')).toHaveDisplayValue('35.5');
    expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('the photo comes back even if the user opened another form before it was imported', async () => {
    let finishImport!: () => void;
    const promise = new Promise<void>((resolve) => (finishImport = resolve));
    const app = await killDuringCapture(({ services }) =>
      jest.spyOn(services.photoPicker, 'deleteCachedCopies').mockReturnValue(promise),
    );
    await openNewEntry(app);
    finishImport();
    await app.settle();
    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  test('discarding the recovered form deletes its photo', async () => {
    const app = await killDuringCapture();
    await discardForm(app);
    expect(app.fakes.files.getFileNames('photos')).toEqual([]);
  });

  test('a recovered form without changes does not come back once it is discarded', async () => {
    const app = await openDayWithTwoPhotos();
    jest.spyOn(app.services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    await chooseMenuItem(app, 'Add photo', 'Take a photo');
    await app.relaunch();
    await discardForm(app);
    await app.relaunch();
    expect(screen.queryByLabelText('Waist')).toBeNull();
  });

  test('no form comes back if the picker was cancelled and the form closed', async () => {
    const app = await openDayWithTwoPhotos();
    await chooseMenuItem(app, 'Add photo', 'Take a photo');
    await pressButton(app, 'Close');
    await app.relaunch();
    expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
    expect(screen.queryByLabelText('Waist')).toBeNull();
  });

  test('photos load from the app’s new directory', async () => {
    const app = await renderWithDays({ '2027-01-08': { photoFileNames: ['front.jpg'] } });
    await app.relaunch(app.fakes.files.moveDocumentRoot);
    await openFocusPoints(app);
    expect(screen.getByTestId('photo')).toHaveProp('source', [
      { uri: 'file:///container-2/photos/front.jpg' },
    ]);
  });
});

describe('the viewer', () => {
  async function openSecondPhoto() {
    const app = await openDayWithTwoPhotos();
    await chooseMenuItem(app, 'Photo 2 of 2', 'View photo');
    return app;
  }

  test('opens at the chosen photo', async () => {
    await openSecondPhoto();
    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  test('zooms out when another photo is chosen', async () => {
    const app = await openSecondPhoto();
    await pressButton(app, 'Zoom in');
    await app.user.press(screen.getByRole('radio', { name: 'Photo 1 of 2' }));
    expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  });

  test('shows a placeholder for an unreadable file', async () => {
    await openSecondPhoto();
    fireEvent(screen.getAllByTestId('photo')[0]!, 'error', { nativeEvent: { error: 'Cannot decode' } });
    expect(screen.getByText('This photo can’t be shown')).toBeOnTheScreen();
  });
});
