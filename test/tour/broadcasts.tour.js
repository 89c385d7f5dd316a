import { startReplay } from '../../dev/broadcast/startReplay.js';
import { test } from './support/fixtures.js';

test('broadcasts', async ({ tour, app, server }) => {
  const { page } = app;
  await tour.openApp(await server.createUser());
  await tour.openTab('tabs.names.broadcasts');
  await tour.captureStop('broadcasts-empty', tour.getText('broadcasts.emptyTitle'));
  const stopReplay = await startReplay(server.url);
  await stopReplay();
  await page.reload();
  await tour.openTab('tabs.names.broadcasts');
  await tour.captureStop('broadcasts', tour.getElement('top-boards'));

  await page.getByRole('button', { name: 'Club Team Cup' }).click();
  await tour.captureStop('broadcast-team-boards', tour.getElement('board-card'));
  await tour.openTab('broadcasts.standings');
  await tour.captureStop('broadcast-team-standings', tour.getElement('standing'));
  await tour.getControl('radio', 'broadcasts.players').click();
  await tour.captureStop('broadcast-team-players', tour.getElement('standing'));
  await tour.goBack();

  await tour.getElement('top-boards').click();
  await tour.captureStop('broadcast-boards', tour.getElement('board-card'));
  await tour.pressRow('broadcasts.openGame');
  await tour.captureStop('live-game', tour.getElement('current-move'));
  await tour.goBack();
  await tour.openTab('broadcasts.standings');
  await tour.captureStop('broadcast-standings', tour.getElement('standing'));
  await tour.getElement('standing').click();
  await tour.captureStop('broadcast-player', tour.getElement('event-game'));
  await tour.goBack();
  await tour.openTab('broadcasts.boards');
  await app.goOffline();
  await tour.captureStop('offline-broadcast', tour.getText('offline.savedAt'));
  await tour.goBack();
  await tour.captureStop('offline-broadcasts', tour.getText('offline.savedAt'));
});
