import {useRef, useState} from 'react';
import {readPreviewSettings, updatePreviewSettings} from '../previewSettings';
import {SCREEN_SIZES} from '../screenSizes';
import {ChoiceRow} from './ChoiceRow';
import {ConnectionSection} from './ConnectionSection';
import {LoginSection} from './LoginSection';
import {PermissionSection} from './PermissionSection';
import {PositionSection} from './PositionSection';

export function PreviewPage() {
  const frameRef = useRef(null);
  const [{device, fontScale}, setSettings] = useState(readPreviewSettings);
  const [screenSize, setScreenSize] = useState(SCREEN_SIZES.standard);

  const getPhoneControls = () => frameRef.current.contentWindow.phoneControls;
  const changeSettings = changes => setSettings(updatePreviewSettings(changes));
  const changeDevice = changes =>
    changeSettings({device: {...device, ...changes}});

  return (
    <main>
      <iframe ref={frameRef} title="Phone" src="/" {...screenSize} />
      <aside>
        <header>
          <h1>Tidypin preview</h1>
          <p>The phone app on local emulators. Escape is the back button.</p>
        </header>
        <LoginSection getPhoneControls={getPhoneControls} />
        <PositionSection device={device} onChange={changeDevice} />
        <ConnectionSection device={device} onChange={changeDevice} />
        <PermissionSection device={device} onChange={changeDevice} />
        <section>
          <h2>Phone</h2>
          <ChoiceRow
            label="Screen"
            value={screenSize}
            options={Object.values(SCREEN_SIZES).map(size => [
              size,
              `${size.width} × ${size.height}`,
            ])}
            onChange={setScreenSize}
          />
          <ChoiceRow
            label="Text size"
            value={fontScale}
            options={[1, 1.5, 2].map(scale => [scale, `${scale * 100}%`])}
            onChange={value => changeSettings({fontScale: value})}
          />
          <div className="row">
            <span>Push</span>
            <button onClick={() => getPhoneControls().emitTestPushMessage()}>
              Send a test message
            </button>
          </div>
        </section>
      </aside>
    </main>
  );
}
