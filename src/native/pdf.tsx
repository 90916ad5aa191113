import {errorCodes, isErrorWithCode, saveDocuments} from '@react-native-documents/picker';
import {StyleSheet} from 'react-native';
import Pdf from 'react-native-pdf';
import {colors} from '../constants/theme';
import type {PdfService} from '../services/pdf';

const FIT_WIDTH_POLICY = 0;

export const nativePdf: PdfService = {
  PdfView: ({uri, onError}) => (
    <Pdf
      source={{uri}}
      fitPolicy={FIT_WIDTH_POLICY}
      trustAllCerts={false}
      onError={onError}
      style={styles.view}
    />
  ),

  async saveFile({uri, name, mimeType}) {
    try {
      const [result] = await saveDocuments({sourceUris: [uri], fileName: name, mimeType, copy: true});
      if (result.error) {
        throw new Error(`saveDocuments failed: error=${result.error}`);
      }
      return true;
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return false;
      }
      throw error;
    }
  },
};

const styles = StyleSheet.create({view: {flex: 1, backgroundColor: colors.surfaceMuted}});
