package notification

import (
	"wanza.et/server/api"
	"wanza.et/server/internal/mail"
)

// The texts are constant, so that an email can name no provider, patient, drug or condition.
var (
	requestEmailByLanguage = map[api.Language]mail.Message{
		api.LanguageEn: {
			Subject: "A request is waiting for you in Wanza",
			Body:    "You have a new request. Open the Wanza app to answer it before it expires.\n\nFor privacy, the details are only in the app.\n",
		},
		api.LanguageAm: {
			Subject: "በዋንዛ ላይ ጥያቄ እየጠበቀዎት ነው",
			Body:    "አዲስ ጥያቄ ደርሶዎታል። ጊዜው ከማለፉ በፊት ምላሽ ለመስጠት የዋንዛ መተግበሪያን ይክፈቱ።\n\nለግላዊነት ሲባል ዝርዝሩ የሚገኘው በመተግበሪያው ውስጥ ብቻ ነው።\n",
		},
		api.LanguageOm: {
			Subject: "Gaaffiin Wanza irratti isin eegaa jira",
			Body:    "Gaaffii haaraa qabdu. Yeroon isaa osoo hin darbin deebii kennuuf appii Wanza banaa.\n\nIccitii eeguuf, bal’inni isaa appii keessatti qofa argama.\n",
		},
	}
	updateEmailByLanguage = map[api.Language]mail.Message{
		api.LanguageEn: {
			Subject: "You have an unread update in Wanza",
			Body:    "Open the Wanza app and tap the bell to read your update.\n\nFor privacy, the details are only in the app.\n",
		},
		api.LanguageAm: {
			Subject: "በዋንዛ ላይ ያልተነበበ ማሳወቂያ አለዎት",
			Body:    "ማሳወቂያዎን ለማንበብ የዋንዛ መተግበሪያን ከፍተው የደወል ምልክቱን ይንኩ።\n\nለግላዊነት ሲባል ዝርዝሩ የሚገኘው በመተግበሪያው ውስጥ ብቻ ነው።\n",
		},
		api.LanguageOm: {
			Subject: "Wanza irratti beeksisa hin dubbifamne qabdu",
			Body:    "Beeksisa keessan dubbisuuf appii Wanza banaatii mallattoo beeksisaa tuqaa.\n\nIccitii eeguuf, bal’inni isaa appii keessatti qofa argama.\n",
		},
	}
)

func composeEmail(recipient string, language api.Language, hasRequest bool) mail.Message {
	message := updateEmailByLanguage[language]
	if hasRequest {
		message = requestEmailByLanguage[language]
	}
	message.To = recipient
	return message
}
