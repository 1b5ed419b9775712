package account

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/mail"
)

var errEmailFailed = apperror.New(apperror.KindUnavailable, "email_failed", "the email with the code could not be sent")

type codeEmailText struct {
	subject      string
	instructions map[codePurpose]string
	footer       string
}

var codeEmailTexts = map[api.Language]codeEmailText{
	api.LanguageEn: {
		subject: "Your Wanza code",
		instructions: map[codePurpose]string{
			purposeRegistration:  "Enter this code in Wanza to finish registering:",
			purposePasswordReset: "Enter this code in Wanza to set a new password:",
			purposeEmailChange:   "Enter this code in Wanza to confirm your new email address:",
		},
		footer: "It is valid for 10 minutes. Do not share it with anyone. If you did not ask for it, ignore this email.",
	},
	api.LanguageAm: {
		subject: "የዋንዛ ማረጋገጫ ኮድዎ",
		instructions: map[codePurpose]string{
			purposeRegistration:  "ምዝገባዎን ለማጠናቀቅ ይህን ኮድ በዋንዛ ያስገቡ፦",
			purposePasswordReset: "አዲስ የይለፍ ቃል ለመፍጠር ይህን ኮድ በዋንዛ ያስገቡ፦",
			purposeEmailChange:   "አዲሱን ኢሜይልዎን ለማረጋገጥ ይህን ኮድ በዋንዛ ያስገቡ፦",
		},
		footer: "ኮዱ ለ10 ደቂቃ ያገለግላል። ለማንም አያጋሩ። እርስዎ ካልጠየቁት ይህን ኢሜይል ችላ ይበሉት።",
	},
	api.LanguageOm: {
		subject: "Koodii Wanza keessan",
		instructions: map[codePurpose]string{
			purposeRegistration:  "Galmee xumuruuf koodii kana Wanza keessatti galchaa:",
			purposePasswordReset: "Jecha darbii haaraa uumuuf koodii kana Wanza keessatti galchaa:",
			purposeEmailChange:   "Imeelii keessan haaraa mirkaneessuuf koodii kana Wanza keessatti galchaa:",
		},
		footer: "Daqiiqaa 10f tajaajila. Nama biraatti hin himinaa. Yoo isin hin gaafanne, imeelii kana dhiisaa.",
	},
}

func composeCodeEmail(request codeRequest, code string) mail.Message {
	text := codeEmailTexts[request.language]
	return mail.Message{
		To:      request.email,
		Subject: text.subject,
		Body:    fmt.Sprintf("%s\n\n%s\n\n%s\n", text.instructions[request.key.purpose], code, text.footer),
	}
}

// sendCode issues a code and emails it to an address that the caller typed.
// It deletes a code that was not delivered, so that a retry need not wait for the resend interval.
func (s *Service) sendCode(ctx context.Context, request codeRequest) error {
	if err := s.Limiter.CountAttempt(ctx, s.DB.Queries, codeRequestLimit, request.email); err != nil {
		return err
	}
	code, err := s.issueCode(ctx, request)
	if err != nil {
		return err
	}
	sendErr := s.Mailer.Send(ctx, composeCodeEmail(request, code))
	if sendErr == nil {
		return nil
	}
	if err := s.DB.DeleteVerificationCode(context.WithoutCancel(ctx), s.hashCodeKey(request.key)); err != nil {
		return fmt.Errorf("delete undelivered code: %w", err)
	}
	if errors.Is(sendErr, mail.ErrRecipientRejected) {
		return errInvalidEmail
	}
	logSendFailure(request, sendErr)
	return errEmailFailed
}

func logSendFailure(request codeRequest, err error) {
	slog.Error("send code", "purpose", request.key.purpose, "error", err)
}
