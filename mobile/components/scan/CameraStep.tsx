import { gutter, radius, size, space } from '@/constants/scales'
import { goBack } from '@/hooks/navigation'
import { useCameraAccess } from '@/hooks/useCameraAccess'
import { useScanner } from '@/hooks/useScanner'
import { t } from '@/lib/i18n'
import { failAs } from '@/lib/scan/scanProblems'
import { choosePhoto } from '@/lib/scan/choosePhoto'
import { getDraft, TYPED_DRAFT } from '@/stores/drafts'
import { readPage, type PageTarget } from '@/stores/scanReading'
import { CameraView } from 'expo-camera'
import { useIsFocused } from 'expo-router'
import Flashlight from 'lucide-react-native/icons/flashlight'
import Image from 'lucide-react-native/icons/image'
import { useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CloseButton } from '../shell/BackButton'
import { FloatingSnackbar } from '../shell/Snackbar'
import { Button, IconButton } from '../ui/Button'
import { Message } from '../ui/Message'
import { useDismissKey } from '../ui/modality'
import { Header, Screen } from '../ui/Screen'
import { Tap } from '../ui/Tap'
import { themed } from '../ui/theme'
import { NoCamera } from './NoCamera'
import { Progress } from './Progress'

interface Props {
  target: PageTarget
  /** A review is under way, which closing returns to. */
  inReview: boolean
  onFinish(): void
}

export function CameraStep({ target, inReview, onFinish }: Props): ReactNode {
  const styles = useStyles()
  const camera = useRef<CameraView>(null)
  const { access, willReturn, lose } = useCameraAccess()
  const { stage, problem, run, cancel } = useScanner()
  const [ready, setReady] = useState(false)
  const [torch, setTorch] = useState(false)
  useDismissKey(useIsFocused() && inReview, onFinish)

  /** `getPhoto` resolves to null if the user backs out. */
  const scan = (getPhoto: () => Promise<string | null>): Promise<void> =>
    run(async options => {
      const uri = await getPhoto()
      if (uri === null) return
      options.onStage?.('reading')
      const boardId = getDraft(TYPED_DRAFT)?.boardId
      if (!(await readPage(uri, { ...target, boardId }, options))) return t('scan.noText')
      onFinish()
    })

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
        {stage && <Progress stage={stage} onCancel={cancel} />}
        <FloatingSnackbar />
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
          onPress={() => void scan(choosePhoto)}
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
