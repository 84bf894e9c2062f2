import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, useState } from 'react';
import { Button, TextInput, View } from 'react-native';

import { AlignedArView } from '@/components/ar/aligned-ar-view';
import { ArView } from '@/components/ar/ar-view';
import { useArSession } from '@/hooks/ar/use-ar-session';
import { clearOwnPosition, usePositionStore } from '@/stores/position-store';

import { createDriver } from './support';
import { renderInApp } from '../support/render';
import { signIn } from '../support/session';

jest.mock('@/hooks/sites/use-markers', () => {
  const { SITE_MARKER } = require('./support');
  const data = [{ ...SITE_MARKER, ...SITE_MARKER.pose, site_id: 'site-1' }];
  return { useMarkers: () => ({ data }) };
});

const ARROW = { kind: 'arrow', id: 'arrow', position: { x: 9, y: 2, z: 0 }, opacity: 1 };
const VIEW_PROPS = { title: 'AR', banner: { icon: 'map', title: 'Walk on' } };
let sceneCounts;

function Scene({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ hitTest: async () => null }), []);
  useEffect(() => {
    sceneCounts.max = Math.max(sceneCounts.max, ++sceneCounts.current);
    return () => void sceneCounts.current--;
  }, []);
  return <View testID="scene" {...props} />;
}

beforeEach(() => {
  sceneCounts = { current: 0, max: 0 };
  const resolveTrue = async () => true;
  signIn(undefined, {
    ar: { Scene, isSupported: resolveTrue, requestCameraPermission: resolveTrue, setTorch: null },
  });
});

function Navigation() {
  const fallback = { label: 'Use the map', onPress: jest.fn() };
  return (
    <AlignedArView
      {...VIEW_PROPS}
      session={useArSession()}
      siteId="site-1"
      nodes={[ARROW]}
      fallback={fallback}
    />
  );
}

function RoomView() {
  return <ArView {...VIEW_PROPS} session={useArSession()} />;
}

async function renderAligned() {
  renderInApp(<Navigation />);
  const { onEvent } = (await screen.findByTestId('scene')).props;
  const driver = createDriver((event) => act(() => onEvent(event)));
  driver.startTracking();
  driver.seeMarker();
  return driver;
}

test('aligning shows the nodes and sets the user’s position', async () => {
  (await renderAligned()).moveCamera();
  expect(screen.getByTestId('scene').props.nodes).toEqual([ARROW]);
  expect(usePositionStore.getState().position).toMatchObject({
    siteId: 'site-1',
    x: expect.closeTo(9),
    y: expect.closeTo(1),
  });
});

describe.each([
  ['a 2 m pose jump', ({ moveCamera }) => moveCamera({ y: 2 }, 15)],
  ['5 s of limited tracking', ({ setTracking, moveCamera }) => [setTracking('lost'), moveCamera({}, 50)]],
])('during %s', (_name, disturbTracking) => {
  beforeEach(async () => {
    const driver = await renderAligned();
    clearOwnPosition();
    disturbTracking(driver);
  });

  test('the arrows hide', () => {
    expect(screen.getByTestId('scene').props.nodes).toEqual([]);
  });

  test('the position is not updated', () => {
    expect(usePositionStore.getState().position).toBeNull();
  });

  test('the map is offered', () => {
    expect(screen.getByText('Tracking lost')).toBeTruthy();
    expect(screen.getAllByText('Use the map')).toHaveLength(1);
  });
});

test('opening AR over AR 15 times mounts one scene at a time and keeps unsaved input', async () => {
  function Form() {
    const [isOpen, setIsOpen] = useState(false);
    const [note, setNote] = useState('');
    return (
      <>
        <TextInput testID="note" value={note} onChangeText={setNote} />
        <Button title="Toggle" onPress={() => setIsOpen(!isOpen)} />
        <RoomView />
        {isOpen && <RoomView />}
      </>
    );
  }
  renderInApp(<Form />);
  fireEvent.changeText(screen.getByTestId('note'), 'Seal leaks');

  for (let index = 0; index < 30; index++) {
    fireEvent.press(screen.getByRole('button', { name: /toggle/i }));
    await screen.findByTestId('scene');
  }

  expect(sceneCounts).toEqual({ current: 1, max: 1 });
  expect(screen.getByTestId('note').props.value).toBe('Seal leaks');
});
