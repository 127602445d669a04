import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../hooks/useAccount';
import type { CallView } from '../../services/calls/CallSession';
import { cornerFrame, gridFrame } from './CallLayout';
import { CallTile } from './CallTile';

export function CallStage({ own, others }: Pick<CallView, 'own' | 'others'>) {
    const { t } = useTranslation('calls');
    const name = useMe().display_name;
    const [stage, setStage] = useState({ width: 0, height: 0 });
    const pair = others.length === 1;
    const count = pair ? 1 : others.length + 1;
    const microphone = own.audio !== null && !own.muted;
    return (
        <View testID="call-stage" style={{ flex: 1 }} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
            {others.map((person, index) => (
                <CallTile
                    key={person.id}
                    person={person}
                    frame={gridFrame(stage, count, index)}
                    fit={pair ? 'contain' : 'cover'}
                />
            ))}
            <CallTile
                person={{ name, video: own.video, audio: null, camera: true, microphone, status: 'connected' }}
                label={t('room.you')}
                frame={pair ? cornerFrame(stage) : gridFrame(stage, count, others.length)}
                mirror={own.frontCamera}
                raised={pair}
            />
        </View>
    );
}
