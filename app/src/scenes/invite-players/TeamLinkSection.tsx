import qrcode from '@iconify-icons/mdi/qrcode';
import shareVariantOutline from '@iconify-icons/mdi/share-variant-outline';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Section} from '../../components/Section';
import {useTeamLink, type TeamLinkProps} from '../../components/teams/useTeamLink';
import {Text} from '../../components/Text';
import {RADIUS} from '../../styles/layout';
import {lightPalette} from '../../styles/palette';

export function TeamLinkSection(props: TeamLinkProps) {
  const {url, shareTeamLink} = useTeamLink(props);
  return (
    <Section title="Team link" icon={qrcode}>
      <Card>
        <Text color="muted" align="center">
          Anyone at your school can scan this or open the link to ask to join.
        </Text>
        <View accessible role="img" aria-label="QR code of the team link" style={styles.qrCode}>
          <QRCode
            value={url}
            size={176}
            color={lightPalette.text}
            backgroundColor={lightPalette.card}
          />
        </View>
        <Text selectable variant="small" color="muted" align="center">
          {url}
        </Text>
        <Button label="Share link" icon={shareVariantOutline} onPress={shareTeamLink} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light background, so the colors ignore the theme.
  qrCode: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: RADIUS.card,
    backgroundColor: lightPalette.card,
  },
});
