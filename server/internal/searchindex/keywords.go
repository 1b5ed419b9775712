package searchindex

import "wanza.et/server/api"

// categoryKeywords holds each category's label in English, Amharic and Afaan Oromo, then its synonyms.
var categoryKeywords = map[api.Category]string{
	api.CategoryDoctor:           "Doctor; ሐኪም; Doktora; Doctors; Dr; Physician; ዶክተር; ዶ/ር",
	api.CategoryPharmacy:         "Pharmacy; ፋርማሲ; Faarmaasii; Pharmacies; Drug store; Drugstore; መድኃኒት ቤት; መደብር; Mana qorichaa; Dawaa",
	api.CategoryHospital:         "Hospital; ሆስፒታል; Hospitaala; Hospitals",
	api.CategoryLab:              "Laboratory; ላቦራቶሪ; Laaboraatorii; Labs; Laboratories; Pathology centers; ፓቶሎጂ; Tests; ምርመራ; Qorannoo",
	api.CategoryImaging:          "Imaging center; ራጅ; Raajii; Diagnostic centers; Centres; Radiology",
	api.CategoryHomecare:         "Home care; የቤት ሕክምና; Kunuunsa manaa; Homecare",
	api.CategoryOxygenPlant:      "Oxygen plant; ኦክስጅን; Oksijiinii; Plants",
	api.CategoryClinic:           "Clinic; ክሊኒክ; Kilinikii; Clinics",
	api.CategoryDental:           "Dental clinic; የጥርስ ሕክምና; Yaala ilkaanii; Dentists; ጥርስ",
	api.CategoryNursing:          "Nursing service; ነርስ; Narsii; Nurses",
	api.CategoryTourism:          "Medical tourism; የሕክምና ጉዞ; Imala yaalaa; Travel",
	api.CategoryPhysio:           "Physiotherapy; ፊዚዮቴራፒ; Fiiziyooteraapii; Physiotherapists",
	api.CategoryAmbulance:        "Ambulance; አምቡላንስ; Ambulaansii",
	api.CategoryMedWholesaler:    "Medical wholesaler; የሕክምና ዕቃ አከፋፋይ; Raabsaa meeshaa yaalaa; Wholesalers; Supplies; ጅምላ",
	api.CategoryPharmaWholesaler: "Pharmaceutical wholesaler; የመድኃኒት አከፋፋይ; Raabsaa dawaa; Drug wholesalers; መድኃኒት; ጅምላ",
	api.CategoryTaxi:             "Taxi fleet; ታክሲ; Taaksii",
}

// specialtyKeywords holds each specialty's label in English, Amharic and Afaan Oromo, then its synonyms.
var specialtyKeywords = map[api.Specialty]string{
	api.SpecialtyGeneralPractice:  "General practice; ጠቅላላ ሕክምና; Yaala waliigalaa; GP",
	api.SpecialtyInternalMedicine: "Internal medicine; የውስጥ ደዌ; Dhukkuba keessoo; Internist",
	api.SpecialtyPediatrics:       "Pediatrics; የሕፃናት ሕክምና; Yaala daa’immanii; Pediatrician; Paediatrics; Children; ሕፃናት",
	api.SpecialtyGynecology:       "Gynecology and obstetrics; የማህፀንና ፅንስ; Gadameessaa fi ulfa; Gynecologist; Gynaecology; Maternity; ማህፀን",
	api.SpecialtyCardiology:       "Cardiology; የልብ ሕክምና; Yaala onnee; Cardiologist; Heart; ልብ",
	api.SpecialtyDermatology:      "Dermatology; የቆዳ ሕክምና; Yaala gogaa; Dermatologist; Skin; ቆዳ",
	api.SpecialtyOphthalmology:    "Eye care; የዓይን ሕክምና; Yaala ijaa; Ophthalmology; Ophthalmologist; ዓይን",
	api.SpecialtyEnt:              "Ear, nose and throat; ከአንገት በላይ; Gurra, funyaanii fi qoonqoo; ENT",
	api.SpecialtyOrthopedics:      "Orthopedics; የአጥንት ሕክምና; Yaala lafee; Orthopaedics; Bone; አጥንት",
	api.SpecialtyNeurology:        "Neurology; የነርቭ ሕክምና; Yaala narvii; Neurologist; ነርቭ",
	api.SpecialtyPsychiatry:       "Psychiatry; የአእምሮ ሕክምና; Yaala sammuu; Psychiatrist; Mental; አእምሮ",
	api.SpecialtySurgery:          "Surgery; ቀዶ ሕክምና; Baqaqsanii yaaluu; Surgeon",
	api.SpecialtyUrology:          "Urology; የሽንት ቧንቧ ሕክምና; Yaala ujummoo fincaanii; Urologist",
	api.SpecialtyOncology:         "Oncology; የካንሰር ሕክምና; Yaala kaansarii; Oncologist; Cancer; ካንሰር",
	api.SpecialtyEndocrinology:    "Diabetes and hormones; የስኳርና ሆርሞን ሕክምና; Sukkaaraa fi hormoonii; Endocrinology; Endocrinologist; ስኳር",
	api.SpecialtyNephrology:       "Kidney care; የኩላሊት ሕክምና; Yaala kalee; Nephrology; Nephrologist; ኩላሊት",
	api.SpecialtyDentistry:        "Dentistry; የጥርስ ሕክምና; Yaala ilkaanii; Dental; ጥርስ",
	api.SpecialtyOrthodontics:     "Orthodontics; የጥርስ ማስተካከል; Ilkaan sirreessuu; Orthodontist; Braces; ጥርስ",
	api.SpecialtyRadiology:        "Radiology; ራዲዮሎጂ; Raadiyooloojii; Radiologist",
	api.SpecialtyPathology:        "Pathology; ፓቶሎጂ; Paatooloojii; Pathologist",
	api.SpecialtyRehabilitation:   "Rehabilitation; የተሃድሶ ሕክምና; Yaala dandamannaa; ተሃድሶ",
	api.SpecialtyElderlyCare:      "Elderly care; የአረጋውያን እንክብካቤ; Kunuunsa maanguddootaa; አረጋውያን",
}
