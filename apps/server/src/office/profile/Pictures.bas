' Commands for the pictures of the loaded document. Lengths are in hundredths of a millimeter.
Option Explicit

Global Const LENGTH_PER_INCH = 2540
' Writer stores a crop in twips. Without this addition, rounding could keep a hidden row of pixels.
Const CROP_TOLERANCE = 2
Const MAX_RASTER_PIXELS = 12000000

Dim cropNamePrefix As String
Dim shouldRasterizeSvg As Boolean

' The PDF export embeds the whole of a cropped picture and hides the rest with a clipping path.
Sub DeleteCroppedAreas(pixelsPerInch As Long, namePrefix As String, hasSvgCrops As Boolean)
  Dim page
  cropNamePrefix = namePrefix
  shouldRasterizeSvg = hasSvgCrops
  For Each page In document.getDrawPages()
    CropShapes(page, pixelsPerInch)
  Next
  ' A picture in text is on the draw page only after its layout.
  If HasUnoInterfaces(document, "com.sun.star.text.XTextGraphicObjectsSupplier") Then
    CropShapes(document.getGraphicObjects(), pixelsPerInch)
  End If
End Sub

Sub CropShapes(shapes As Object, pixelsPerInch As Long)
  Dim shape
  For Each shape In shapes
    If shape.supportsService("com.sun.star.drawing.GroupShape") Then
      CropShapes(shape, pixelsPerInch)
    ElseIf shape.supportsService("com.sun.star.text.TextGraphicObject") Or _
      shape.supportsService("com.sun.star.drawing.GraphicObjectShape") Then
      If IsCropName(shape.Title, cropNamePrefix) Then RestoreCropName(shape)
      If IsCropName(shape.Name, cropNamePrefix) Then RestoreCrop(shape)
      If IsCroppedPicture(shape) Then CropPicture(shape, pixelsPerInch)
    ElseIf shape.supportsService("com.sun.star.drawing.CustomShape") Then
      If IsCropName(shape.Name, cropNamePrefix) Then CropFill(shape, pixelsPerInch)
    End If
  Next
End Sub

Function IsCroppedPicture(picture As Object) As Boolean
  If HasSide(picture.GraphicCrop, 1) Then
    IsCroppedPicture = HasContent(picture.Graphic)
  ElseIf shouldRasterizeSvg Then
    If HasContent(picture.Graphic) Then IsCroppedPicture = picture.Graphic.MimeType = "image/svg+xml"
  End If
End Function

' A linked or damaged picture has no graphic.
Function HasContent(graphic) As Boolean
  If IsNull(graphic) Or IsEmpty(graphic) Then Exit Function
  HasContent = graphic.getType() <> com.sun.star.graphic.GraphicType.EMPTY
End Function

' An EMF has the graphic type PIXEL too, so only the media type identifies a bitmap.
Function IsBitmap(graphic As Object) As Boolean
  Select Case graphic.MimeType
    Case "image/jpeg", "image/png", "image/gif", "image/tiff", "image/x-MS-bmp": IsBitmap = True
  End Select
End Function

Sub CropPicture(picture As Object, pixelsPerInch As Long)
  Dim crop
  crop = picture.GraphicCrop
  If IsBitmap(picture.Graphic) Then
    ReplaceGraphic(picture, CropBitmap(picture.Graphic, crop))
    picture.GraphicCrop = SelectSides(crop, -1, 0)
  Else
    ' Unlike `picture`, a new shape has no rotation, border or color adjustment.
    ReplaceGraphic(picture, RasterizePicture(AddTemporaryPicture(picture.Graphic, crop, picture.Size), "image/png", pixelsPerInch))
    picture.GraphicCrop = New com.sun.star.text.GraphicCrop
  End If
End Sub

Sub ReplaceGraphic(picture As Object, graphic As Object)
  Dim isMirroredHorizontally As Boolean, isMirroredVertically As Boolean
  If Not picture.supportsService("com.sun.star.text.TextGraphicObject") Then
    picture.Graphic = graphic
    Exit Sub
  End If
  ' Writer resets the mirroring when the graphic changes.
  isMirroredHorizontally = picture.HoriMirroredOnOddPages
  isMirroredVertically = picture.VertMirrored
  picture.Graphic = graphic
  picture.HoriMirroredOnOddPages = isMirroredHorizontally
  picture.HoriMirroredOnEvenPages = isMirroredHorizontally
  picture.VertMirrored = isMirroredVertically
  ' The contour has the coordinates of the previous graphic, so text wraps around the frame instead.
  picture.SurroundContour = False
End Sub

' A side with the sign 1 is cropped, and a side with the sign -1 has a margin.
Function HasSide(crop, sign As Integer) As Boolean
  HasSide = Sgn(crop.Left) = sign Or Sgn(crop.Top) = sign Or Sgn(crop.Right) = sign Or Sgn(crop.Bottom) = sign
End Function

' Returns `crop` with `offset` added to each side that has `sign`, and with 0 for the other sides.
Function SelectSides(crop, sign As Integer, offset As Long)
  Dim result As New com.sun.star.text.GraphicCrop
  If Sgn(crop.Left) = sign Then result.Left = crop.Left + offset
  If Sgn(crop.Top) = sign Then result.Top = crop.Top + offset
  If Sgn(crop.Right) = sign Then result.Right = crop.Right + offset
  If Sgn(crop.Bottom) = sign Then result.Bottom = crop.Bottom + offset
  SelectSides = result
End Function

' The PDF export keeps a PNG lossless, and compresses a BMP as JPEG.
Function SelectMediaType(graphic As Object) As String
  SelectMediaType = IIf(graphic.MimeType = "image/jpeg", "image/x-MS-bmp", "image/png")
End Function

' Keeps the resolution of `graphic`, and ignores the margins of `crop`.
Function CropBitmap(graphic As Object, crop) As Object
  Dim stream As Object
  stream = CreateUnoService("com.sun.star.comp.MemoryStream")
  CreateUnoService("com.sun.star.graphic.GraphicProvider").storeGraphic(graphic, Array( _
    CreateProperty("OutputStream", stream), _
    CreateProperty("MimeType", SelectMediaType(graphic)), _
    CreateProperty("FilterData", Array(CreateProperty("GraphicCropLogic", SelectSides(crop, 1, CROP_TOLERANCE))))))
  CropBitmap = ReadGraphic(stream)
End Function

Function ReadGraphic(stream As Object) As Object
  stream.seek(0)
  ReadGraphic = CreateUnoService("com.sun.star.graphic.GraphicProvider").queryGraphic(Array(CreateProperty("InputStream", stream)))
End Function

Function AddTemporaryPicture(graphic As Object, crop, size) As Object
  Dim picture As Object
  picture = document.createInstance("com.sun.star.drawing.GraphicObjectShape")
  document.getDrawPages().getByIndex(0).add(picture)
  picture.Graphic = graphic
  picture.GraphicCrop = crop
  picture.Size = size
  AddTemporaryPicture = picture
End Function

' Removes `temporaryPicture` and returns its visible area as a bitmap, because a vector graphic can only be clipped.
Function RasterizePicture(temporaryPicture As Object, mediaType As String, pixelsPerInch As Long) As Object
  Dim exporter As Object, stream As Object
  Dim width As Double, height As Double, scale As Double
  width = CountPixels(temporaryPicture.BoundRect.Width, pixelsPerInch)
  height = CountPixels(temporaryPicture.BoundRect.Height, pixelsPerInch)
  scale = 1
  If width * height > MAX_RASTER_PIXELS Then scale = Sqr(MAX_RASTER_PIXELS / (width * height))

  stream = CreateUnoService("com.sun.star.comp.MemoryStream")
  exporter = CreateUnoService("com.sun.star.drawing.GraphicExportFilter")
  exporter.setSourceDocument(temporaryPicture)
  exporter.filter(Array( _
    CreateProperty("OutputStream", stream), _
    CreateProperty("MediaType", mediaType), _
    CreateProperty("FilterData", Array( _
      CreateProperty("PixelWidth", CLng(scale * width)), _
      CreateProperty("PixelHeight", CLng(scale * height)), _
      CreateProperty("Translucent", 1)))))
  document.getDrawPages().getByIndex(0).remove(temporaryPicture)
  RasterizePicture = ReadGraphic(stream)
End Function

Function CountPixels(length As Long, pixelsPerInch As Long) As Double
  CountPixels = length / LENGTH_PER_INCH * pixelsPerInch
End Function

' Returns True if the document has shapes, and each is a bitmap within `pixelsPerInch`.
Function HasOnlyImagesWithin(pixelsPerInch As Long) As Boolean
  Dim shape, pixelSize
  ' Reading the graphic of any other kind of shape raises an error.
  On Error GoTo HasOtherShape
  For Each shape In document.getDrawPage()
    If shape.Graphic.getType() <> com.sun.star.graphic.GraphicType.PIXEL Then Exit Function
    pixelSize = shape.Graphic.SizePixel
    If pixelSize.Width > CountPixels(shape.Size.Width, pixelsPerInch) Then Exit Function
    If pixelSize.Height > CountPixels(shape.Size.Height, pixelsPerInch) Then Exit Function
  Next
  HasOnlyImagesWithin = document.getDrawPage().hasElements()
HasOtherShape:
End Function
