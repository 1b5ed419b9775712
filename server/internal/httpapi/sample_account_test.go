package httpapi_test

import (
	"fmt"
	"path"
	"regexp"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const newPassword = "battery staple"

var (
	codePattern       = regexp.MustCompile(`\b\d{6}\b`)
	registrationCount atomic.Int64

	familyMemberBody = object{"name": "Naol", "birthDate": "2020-06-14", "sex": "male"}
	addressBody      = object{"label": "Home", "text": "Behind the school", "lat": 9.03, "lng": 38.76, "area": "Bole"}

	buildFamilyMember = addBody(fixture.callAsClient, familyMemberBody)
	buildAddress      = addBody(fixture.callAsClient, addressBody)
)

var accountSamples = map[string]sampleBuilder{
	"getHealth":             fixture.callAnonymously,
	"getReadiness":          fixture.callAnonymously,
	"register":              fixture.buildRegistration,
	"resendCode":            fixture.startRegistration,
	"verifyRegistration":    fixture.startRegistration,
	"login":                 fixture.buildLogin,
	"refreshSession":        fixture.startSession,
	"logout":                fixture.startSession,
	"requestPasswordReset":  fixture.buildLogin,
	"confirmPasswordReset":  fixture.startPasswordReset,
	"getMe":                 fixture.callAsClient,
	"updateMe":              addBody(fixture.callAsClient, object{"fullName": "Hana Tesfaye", "language": "am"}),
	"changePassword":        addBody(fixture.callAsClient, object{"currentPassword": apitest.Password, "newPassword": newPassword}),
	"requestEmailChange":    fixture.buildEmailChange,
	"confirmEmailChange":    fixture.startEmailChange,
	"deleteAccount":         addBody(fixture.callAsClient, object{"password": apitest.Password}),
	"listFamilyMembers":     fixture.callAsClient,
	"createFamilyMember":    buildFamilyMember,
	"updateFamilyMember":    addBody(createRecord(buildFamilyMember, "/me/family-members"), familyMemberBody),
	"deleteFamilyMember":    createRecord(buildFamilyMember, "/me/family-members"),
	"listAddresses":         fixture.callAsClient,
	"createAddress":         buildAddress,
	"updateAddress":         addBody(createRecord(buildAddress, "/me/addresses"), addressBody),
	"deleteAddress":         createRecord(buildAddress, "/me/addresses"),
	"listNotifications":     fixture.callAsClient,
	"markNotificationsRead": addBody(fixture.callAsClient, object{}),
	"listPatientRecords":    fixture.callAsClient,
	"downloadUpload":        fixture.createUpload,
	"createUpload": addBody(fixture.callAsClient,
		form{fileName: "result.pdf", content: apitest.PDFContent, fields: map[string]string{"purpose": "attachment"}}),
}

func (f fixture) readLatestCode(email string) string {
	f.App.Services.Accounts.WaitForEmails()
	return codePattern.FindString(lo.LastOrEmpty(f.Mailbox.ListMessages(email)).Body)
}

func (f fixture) buildRegistration() sample {
	return f.callAnonymously().withBody(api.RegisterRequest{
		Phone: fmt.Sprintf("+25191%07d", registrationCount.Add(1)), Email: uuid.NewString() + "@example.com",
		FullName: "Hana Tesfaye", Password: apitest.Password, Role: api.RoleClient, Language: api.LanguageEn,
	})
}

func (f fixture) startRegistration() sample {
	request := f.buildRegistration()
	registration := apitest.Decode[api.Registration](request.caller.Post("/auth/register", request.body))
	f.Clock.Advance(time.Minute) // The resend interval.
	code := f.readLatestCode(request.body.(api.RegisterRequest).Email)
	return request.withBody(api.VerifyRequest{RegistrationID: registration.RegistrationID, Code: code})
}

func (f fixture) buildLogin() sample {
	return f.callAnonymously().withBody(api.LoginRequest{Phone: f.CreateUser(api.RoleClient).Phone, Password: apitest.Password})
}

func (f fixture) startSession() sample {
	request := f.buildLogin()
	session := apitest.Decode[api.Session](request.caller.Post("/auth/login", request.body))
	return request.withBody(api.RefreshRequest{RefreshToken: session.RefreshToken})
}

func (f fixture) startPasswordReset() sample {
	user := f.CreateUser(api.RoleClient)
	user.Post("/auth/reset", api.ResetRequest{Phone: user.Phone})
	return f.callAnonymously().withBody(api.ResetConfirmation{Phone: user.Phone, Code: f.readLatestCode(user.Email), Password: newPassword})
}

func (f fixture) buildEmailChange() sample {
	return f.callAsClient().withBody(api.EmailChange{CurrentPassword: apitest.Password, Email: uuid.NewString() + "@example.com"})
}

func (f fixture) startEmailChange() sample {
	request := f.buildEmailChange()
	request.caller.Post("/me/email", request.body)
	return request.withBody(api.EmailConfirmation{Code: f.readLatestCode(request.body.(api.EmailChange).Email)})
}

func (f fixture) createUpload() sample {
	request := f.callAsClient()
	request.id = uuid.MustParse(path.Base(request.caller.UploadPDF()))
	return request
}
