import { gutter, radius, size, space } from '@/constants/scales'
import { goBack } from '@/hooks/navigation'
import { useCameraAccess } from '@/hooks/useCameraAccess'
import { useScanner } from '@/hooks/useScanner'
import { t } from '@/lib/i18n'
import { failAs } from '@/lib/scan/scanProblems'
import { photos } from '@/lib/scan/photos'
import { CameraView } from 'expo-camera'
import Flashlight from 'lucide-react-native/icons/flashlight'
import Image from 'lucide-react-native/icons/image'
import { useRef, useState, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { CloseButton } from '../shell/BackButton'
import { Button, IconButton } from '../ui/Button'
import { Message } from '../ui/Message'
import { useDismissKey } from '../ui/modality'
import { Header, Screen } from '../ui/Screen'
import { Tap } from '../ui/Tap'
import { Text } from '../ui/Text'
import { themed, usePalette } from '../ui/theme'
import { NoCamera } from './NoCamera'

interface Props {
  retake: boolean
  /** A review is under way, which closing returns to. */
  inReview: boolean
  onFinish(): void
}

export function CameraStep({ retake, inReview, onFinish }: Props): ReactNode {
  const styles = useStyles()
  const { accent } = usePalette()
  const camera = useRef<CameraView>(null)
  const { access, willReturn, lose } = useCameraAccess()
  const { stage, problem, scan, cancel } = useScanner(retake, onFinish)
  const [ready, setReady] = useState(false)
  const [torch, setTorch] = useState(false)
  useDismissKey(inReview, onFinish)

  const shoot = async (): Promise<string | null> => {
    setReady(false)
    const taking = camera.current?.takePictureAsync({ imageType: 'jpg', quality: 0.9 })
    const picture = await taking?.catch(failAs('failed')).finally(() => setReady(true))
    return picture?.uri ?? null
  }

  return (
    <Screen>
      <Header
        title={t('scan.title')}
        leading={<CloseButton onPress={inReview ? onFinish : goBack} />}
      >
        {access === 'granted' && (
          <IconButton
            glyph={Flashlight}
            label={t('scan.torch')}
            on={torch}
            tone={torch ? 'accent' : 'text'}
            onPress={() => setTorch(!torch)}
            style={torch && styles.lit}
          />
        )}
      </Header>
      <View style={styles.finder}>
        {access === 'granted' && (
          <CameraView
            ref={camera}
            facing="back"
            enableTorch={torch && !stage}
            onCameraReady={() => setReady(true)}
            onMountError={lose}
            style={StyleSheet.absoluteFill}
          />
        )}
        {access && access !== 'granted' && !stage && (
          <NoCamera access={access} onLeave={willReturn} />
        )}
        {stage && (
          <View style={styles.progress}>
            <ActivityIndicator size="large" color={accent} aria-label={t(`scan.${stage}`)} />
            <Text role="status" variant="title">
              {t(`scan.${stage}`)}
            </Text>
            <Button kind="tonal" label={t('common.cancel')} onPress={cancel} />
          </View>
        )}
      </View>
      <View style={styles.controls}>
        {problem ? (
          <Message kind="problem" text={problem} />
        ) : (
          access === 'granted' && <Message text={t('scan.hint')} />
        )}
        {access === 'granted' && (
          <Tap
            label={t('scan.shutter')}
            disabled={!ready || stage !== null}
            onPress={() => void scan(shoot)}
            style={styles.shutter}
          >
            <View style={styles.shutterFace} />
          </Tap>
        )}
        <Button
          kind={access === 'granted' ? 'plain' : 'filled'}
          glyph={Image}
          label={t('scan.choose')}
          disabled={stage !== null}
          onPress={() => void scan(photos.choose)}
        />
      </View>
    </Screen>
  )
}

const SHUTTER_SIZE = size.plus + space.lg

const useStyles = themed(palette => ({
  lit: { backgroundColor: palette.wash },
  finder: {
    flex: 1,
    marginHorizontal: gutter,
    marginTop: space.xs,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: palette.card,
  },
  progress: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    backgroundColor: palette.card,
  },
  controls: {
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: gutter,
    paddingVertical: space.md,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.accent,
  },
  shutterFace: { flex: 1, borderRadius: radius.pill, backgroundColor: palette.fill },
}))
