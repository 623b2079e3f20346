"""Mail texts. Each holds Marathi, Hindi and English, because a shop has no stored language."""

CODE_SUBJECT = "सुगी कोड / Sugi code"
CODE_TEXT = """\
{code}

दुकानाचा बॅकअप या ईमेलवर मिळवण्यासाठी हा कोड सुगी ॲपमध्ये टाका.

दुकान का बैकअप इस ईमेल पर पाने के लिए यह कोड सुगी ऐप में डालें।

Enter this code in the Sugi app to get your shop's backup at this address.
"""

ARCHIVE_SUBJECT = "सुगी बॅकअप / Sugi backup {date:%d-%m-%Y}"
ARCHIVE_TEXT = """\
तुमच्या दुकानाचा या महिन्याचा बॅकअप सोबत जोडला आहे. हा ईमेल जपून ठेवा.

आपकी दुकान का इस महीने का बैकअप साथ में है। यह ईमेल संभालकर रखें।

This month's backup of your shop is attached. Keep this mail.
"""
OVERSIZE_ARCHIVE_TEXT = """\
या महिन्याचा बॅकअप ईमेलसाठी खूप मोठा आहे. सुगी ॲपमध्ये सेटिंग्ज > बॅकअप मधून डाउनलोड करा.

इस महीने का बैकअप ईमेल के लिए बहुत बड़ा है। सुगी ऐप में सेटिंग > बैकअप से डाउनलोड करें।

This month's backup is too large for mail. Download it in the Sugi app, in Settings > Backup.
"""
