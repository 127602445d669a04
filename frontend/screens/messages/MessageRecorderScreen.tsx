import { Redirect, router, useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LeaveGuard } from '../../components/kit/Question';
import { Screen } from '../../components/kit/Screen';
import { useResident } from '../../hooks/useResidents';
import { useUploadQueue } from '../../hooks/useUploads';
import type { Recording } from '../../services/uploads/UploadFormat';
import { discardQuestion } from '../../services/uploads/UploadTexts';
import { MessageCameraHelp } from './MessageCameraHelp';
import { MessagePreview } from './MessagePreview';
import { MessageViewfinder } from './MessageViewfinder';
import { useMessageRecorder } from './useMessageRecorder';

function MessageRecorder({ residentId }: { residentId: string }) {
    const { t } = useTranslation('messages');
    const resident = useResident(residentId);
    const queue = useUploadQueue();
    const recorder = useMessageRecorder();
    const focused = useIsFocused();
    const [queued, setQueued] = useState(false);
    const { stage, stop } = recorder;

    async function send(recording: Recording) {
        await queue.add({ purpose: 'video', residentId, caption: null }, recording);
        setQueued(true);
    }

    // A call that covers this screen needs the camera. What was recorded until then waits in the preview.
    useEffect(() => (focused ? undefined : stop()), [focused, stop]);

    // Leaves only once the guard has been rendered open.
    useEffect(() => void (queued && router.dismissTo('/messages')), [queued]);

    function content() {
        if (queued || (!focused && stage.name !== 'recording')) return null;
        if (stage.name === 'problem') return <MessageCameraHelp problem={stage.problem} onRetry={recorder.reset} />;
        if (stage.name !== 'preview') return <MessageViewfinder {...recorder} />;
        return (
            <MessagePreview
                uri={stage.recording.uri}
                timeUp={stage.timeUp}
                onSend={() => send(stage.recording)}
                onDiscard={recorder.reset}
            />
        );
    }

    return (
        <Screen
            title={t(stage.name === 'preview' ? 'recorder.preview' : 'recorder.title')}
            subtitle={resident && t('recorder.subtitle', { name: resident.name })}
            scroll={stage.name === 'problem'}
        >
            {content()}
            <LeaveGuard
                when={!queued && (stage.name === 'recording' || stage.name === 'preview')}
                question={discardQuestion('video')}
            />
        </Screen>
    );
}

export const MessageRecorderScreen = ({ residentId }: { residentId: string }) =>
    residentId ? <MessageRecorder residentId={residentId} /> : <Redirect href="/messages" />;
